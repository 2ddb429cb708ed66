import type { MediaAdapters } from '../media/createMediaFunctions';

export function createQuotesFunctions(adapters: MediaAdapters) {
  void adapters;
  return {};
}
