export type ChatAdapters = Record<never, never>;

export function createChatFunctions(adapters: ChatAdapters) {
  void adapters;
  return {};
}
