import type { Locale } from '../../../src/domain/locale';

interface Translation {
  translatedText: string;
  /** The detected language of the original. */
  sourceLang: string | null;
}

export interface Translator {
  /** Rejects when the text could not be translated. */
  translateText(text: string, targetLang: Locale): Promise<Translation>;
}
