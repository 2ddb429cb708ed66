export type MediaAdapters = Record<never, never>;

export function createMediaFunctions(adapters: MediaAdapters) {
  void adapters;
  return {};
}
