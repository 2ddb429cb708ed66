import { defineString } from 'firebase-functions/params';
import type { ActivitiesAdapters } from './createActivitiesFunctions';
import { createLibreTranslator } from './createLibreTranslator';

const url = defineString('LIBRETRANSLATE_URL', {
  default: '',
  description: 'Base address of your LibreTranslate server. Empty turns translation off.',
});
const apiKey = defineString('LIBRETRANSLATE_API_KEY', {
  default: '',
  description: 'API key, if your LibreTranslate server requires one.',
});

export const activitiesAdapters: ActivitiesAdapters = {
  translator: createLibreTranslator(() => ({ url: url.value(), apiKey: apiKey.value() })),
};
