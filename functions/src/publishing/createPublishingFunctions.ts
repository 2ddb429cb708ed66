export type PublishingAdapters = Record<never, never>;

export function createPublishingFunctions(adapters: PublishingAdapters) {
  void adapters;
  return {};
}
