import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import type { Translator } from './Translator';

const DEFAULT_TIMEOUT_MS = 20_000;

interface LibreTranslateSettings {
  /** The server's base address, or empty when the operator has set none. */
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

const translationSchema = z.object({
  translatedText: z.string().min(1),
  detectedLanguage: z.object({ language: z.string() }).optional(),
});
const errorSchema = z.object({ error: z.string() }).catch({ error: 'no error message' });

/** `getSettings` runs on each request, because function params have no value at load time. */
export function createLibreTranslator(getSettings: () => LibreTranslateSettings): Translator {
  return {
    async translateText(text, targetLang) {
      const { url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = getSettings();
      const baseUrl = url.trim().replace(/\/+$/, '');
      if (!baseUrl) throw new HttpsError('failed-precondition', 'LIBRETRANSLATE_URL is not set');

      const response = await fetch(`${baseUrl}/translate`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          q: text,
          source: 'auto',
          target: targetLang,
          api_key: apiKey || undefined,
        }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        const { error } = errorSchema.parse(await response.json().catch(() => null));
        throw new HttpsError(
          'unavailable',
          `LibreTranslate returned status ${response.status}: ${error}`,
        );
      }
      const { translatedText, detectedLanguage } = translationSchema.parse(await response.json());
      return { translatedText, sourceLang: detectedLanguage?.language ?? null };
    },
  };
}
