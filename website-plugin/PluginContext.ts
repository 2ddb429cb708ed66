import type { Locale } from '../src/domain/locale';
import { createApiClient } from './createApiClient';
import { MESSAGES } from './messages';

// The app's resolveLocale would add zod to a script that every visitor downloads.
function isLocale(language: string): language is Locale {
  return language in MESSAGES.all;
}

/** Reads the settings from the script tag's `data-` attributes. */
export function createPluginContext({ api, key, lang, tracking }: DOMStringMap) {
  if (!api || !key) throw new Error('The Keelson script tag needs data-api and data-key');
  const language = (lang || document.documentElement.lang || navigator.language)
    .slice(0, 2)
    .toLowerCase();
  const locale = isLocale(language) ? language : 'en';
  return {
    locale,
    api: createApiClient(api.replace(/\/$/, ''), key, locale),
    isTrackingEnabled: tracking !== 'off',
    t: (messageKey: keyof typeof MESSAGES) => MESSAGES[messageKey][locale],
  };
}

export type PluginContext = ReturnType<typeof createPluginContext>;
