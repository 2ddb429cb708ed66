import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Locale } from '../../../src/domain/locale';
import { addUpdatedAt, requireRecord } from '../shared/records';
import type { Translator } from './Translator';

export async function translateNote(
  translator: Translator,
  workgroupId: string,
  { activityId, targetLang }: { activityId: string; targetLang: Locale },
): Promise<{ translatedText: string }> {
  const { text, translations } = await requireRecord('activities', workgroupId, activityId);
  const storedTranslation = translations[targetLang];
  if (storedTranslation) return { translatedText: storedTranslation };
  if (text === '') throw new HttpsError('invalid-argument', `activities/${activityId} has no text`);

  const { translatedText, sourceLang } = await translator.translateText(text, targetLang);
  await getFirestore().runTransaction(async transaction => {
    const currentActivity = await requireRecord('activities', workgroupId, activityId, transaction);
    if (currentActivity.text !== text)
      throw new HttpsError('aborted', `activities/${activityId} was edited during translation`);
    transaction.update(
      getFirestore().doc(`activities/${activityId}`),
      addUpdatedAt({ [`translations.${targetLang}`]: translatedText, lang: sourceLang }),
    );
  });
  return { translatedText };
}
