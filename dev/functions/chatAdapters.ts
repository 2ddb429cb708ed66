import type { ChatAdapters } from '../../functions/src/chat/createChatFunctions';
import { enqueuePush } from '../fakes/pushRelay';

export const chatAdapters: ChatAdapters = {
  pushSender: {
    async send(tokens, content) {
      await Promise.all(tokens.map(token => enqueuePush(token, content)));
      return { invalidTokens: [] };
    },
  },
};
