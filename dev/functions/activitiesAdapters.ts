import type { ActivitiesAdapters } from '../../functions/src/activities/createActivitiesFunctions';
import { SAMPLE_NOTES } from '../seed/sampleNotes';

export const activitiesAdapters: ActivitiesAdapters = {
  translator: {
    translateText(text, targetLang) {
      const note = SAMPLE_NOTES.find(({ lang, texts }) => texts[lang] === text);
      return Promise.resolve({
        translatedText: note?.texts[targetLang] ?? `[Demo output, not translated] ${text}`,
        sourceLang: note?.lang ?? null,
      });
    },
  },
};
