import type { ChatAdapters } from './createChatFunctions';

export const chatAdapters: ChatAdapters = {
  pushSender: {
    send: () => Promise.reject(new Error('No PushSender is configured; see docs/chat.md')),
  },
};
