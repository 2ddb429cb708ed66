import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { createEmbedCode } from '../../functions/src/website/apiKeys';
import { LOCALE_NAMES, LOCALES, resolveLocale } from '../../src/domain/locale';
import { bundleWebsitePlugin } from '../../scripts/bundleWebsitePlugin';
import { publishingAdapters } from '../functions/publishingAdapters';
import { SAMPLE_API_KEY, SITE_TEXTS } from '../site/sampleSite';
import type { RequestHandler } from './startDevServer';

const keySchema = z.string().regex(/^\w+$/).catch(SAMPLE_API_KEY);

async function renderSitePage(parameters: URLSearchParams): Promise<string> {
  const lang = resolveLocale(parameters.get('lang') ?? '');
  const key = keySchema.parse(parameters.get('key'));
  const values: Record<string, string> = {
    ...SITE_TEXTS[lang],
    lang,
    embedCode: createEmbedCode(publishingAdapters, key),
    languageLinks: LOCALES.map(
      locale =>
        `<a href="?lang=${locale}&amp;key=${key}" aria-label="${LOCALE_NAMES[locale]}" aria-current="${locale === lang}">${locale}</a>`,
    ).join(''),
  };
  const template = await readFile('dev/site/index.html', 'utf8');
  return template.replace(/{{(\w+)}}/g, (_, name: string) => values[name] ?? '');
}

/** A broker's website. `?lang=` sets its language, and `?key=` shows another workgroup's boats. */
export const handleSiteRequest: RequestHandler = async (_request, response, url) => {
  const isScript = url.pathname === '/site/keelson.js';
  const body = await (isScript ? bundleWebsitePlugin() : renderSitePage(url.searchParams));
  response
    .writeHead(200, { 'Content-Type': `text/${isScript ? 'javascript' : 'html'}; charset=utf-8` })
    .end(body);
};
