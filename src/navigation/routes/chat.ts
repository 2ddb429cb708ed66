export type ChatRoutes = {
  Conversation: { conversationId: string; messageId?: string; draft?: string };
};
