import type { ChatAdapters } from '../../functions/src/chat/createChatFunctions';

export const chatAdapters: ChatAdapters = {};
