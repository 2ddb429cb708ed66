export type ActivitiesAdapters = Record<never, never>;

export function createActivitiesFunctions(adapters: ActivitiesAdapters) {
  void adapters;
  return {};
}
