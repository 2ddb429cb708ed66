export type ChatRoutes = {
  Conversation: { conversationId: string; messageId?: string; draft?: string };
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  GroupName: { conversationId: string };
  AddGroupMember: { conversationId: string };
  PdfAttachment: { url: string; name: string };
};
