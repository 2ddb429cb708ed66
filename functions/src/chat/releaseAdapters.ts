import type { ChatAdapters } from './createChatFunctions';

export const chatAdapters: ChatAdapters = {};
