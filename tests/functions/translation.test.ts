import { json } from 'node:stream/consumers';
import { adminFirestore } from '../../dev/adminFirestore';
import { createLibreTranslator } from '../../functions/src/activities/createLibreTranslator';
import { translateNote } from '../../functions/src/activities/translateNote';
import type { Translator } from '../../functions/src/activities/Translator';
import { createActivity, createAdmin, fetchServerDocument } from '../support/factories';
import { startLoopbackServer } from '../support/startLoopbackServer';

const SUCCESS = {
  status: 200,
  body: { translatedText: 'Drei Kabinen', detectedLanguage: { confidence: 90, language: 'en' } },
};

/** Starts a loopback LibreTranslate server. With no `reply`, it never responds. */
async function startServer(reply?: { status: number; body: object }) {
  const requests: object[] = [];
  const { url } = await startLoopbackServer((request, response) => {
    void json(request).then(body => {
      requests.push({ method: request.method, path: request.url, body });
      if (reply) response.writeHead(reply.status).end(JSON.stringify(reply.body));
    });
  });
  return { url: `${url}/`, requests };
}

function createTranslator(url: string, settings: { apiKey?: string; timeoutMs?: number } = {}) {
  return createLibreTranslator(() => ({ url, apiKey: '', ...settings }));
}

describe('the LibreTranslate adapter', () => {
  it.each([
    ['', {}],
    ['secret', { api_key: 'secret' }],
  ])('posts the text with apiKey "%s"', async (apiKey, expectedKeyField) => {
    const { url, requests } = await startServer(SUCCESS);

    await createTranslator(url, { apiKey }).translateText('Three cabins', 'de');

    expect(requests).toEqual([
      {
        method: 'POST',
        path: '/translate',
        body: { q: 'Three cabins', source: 'auto', target: 'de', ...expectedKeyField },
      },
    ]);
  });

  it.each([400, 403, 429, 500])('rejects with the message of status %i', async status => {
    const { url } = await startServer({ status, body: { error: 'Refused' } });

    await expect(createTranslator(url).translateText('Hello', 'de')).rejects.toThrow(
      `status ${status}: Refused`,
    );
  });

  it('rejects after its timeout', async () => {
    const { url } = await startServer();

    await expect(
      createTranslator(url, { timeoutMs: 200 }).translateText('Hello', 'de'),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('rejects when no address is set', async () => {
    await expect(createTranslator('').translateText('Hello', 'de')).rejects.toThrow(
      'LIBRETRANSLATE_URL is not set',
    );
  });
});

describe('translateNote', () => {
  async function createNote() {
    const { id, workgroupId } = await createActivity(await createAdmin());
    const request = { activityId: id, targetLang: 'de' } as const;
    const translateWith = (translator: Translator) =>
      translateNote(translator, workgroupId, request);
    return { path: `activities/${id}`, translateWith };
  }

  it('requests each language once and stores the result', async () => {
    const { url, requests } = await startServer(SUCCESS);
    const { path, translateWith } = await createNote();

    await translateWith(createTranslator(url));
    await translateWith(createTranslator(url));

    expect(requests).toHaveLength(1);
    expect(await fetchServerDocument(path)).toMatchObject({
      text: 'Wants three cabins',
      lang: 'en',
      translations: { de: 'Drei Kabinen' },
    });
  });

  it('discards the translation of a note that was edited meanwhile', async () => {
    const { path, translateWith } = await createNote();

    const result = translateWith({
      async translateText() {
        await adminFirestore.doc(path).update({ text: 'Wants two cabins' });
        return { translatedText: 'Drei Kabinen', sourceLang: 'en' };
      },
    });

    await expect(result).rejects.toMatchObject({ code: 'aborted' });
    expect(await fetchServerDocument(path)).not.toHaveProperty('translations');
  });
});
