import { z } from 'zod';
import type { CallableContract } from './callable';
import { documentIdInput, emailInput, requiredTextInput, shortTextInput } from './fields';

export const MAX_GROUP_SIZE = 100;

const chatUserSchema = z.object({ id: z.string(), name: z.string(), company: z.string() });
export type ChatUser = z.infer<typeof chatUserSchema>;

export const groupNameInputSchema = z.object({ name: requiredTextInput });
export const groupInputSchema = groupNameInputSchema.extend({
  members: z
    .array(chatUserSchema)
    .min(1, 'chat.membersRequired')
    .max(MAX_GROUP_SIZE - 1, 'chat.groupFull'),
});

const conversationIdSchema = z.object({ conversationId: documentIdInput });

export const findUserByEmailContract = {
  name: 'findUserByEmail',
  requiredRole: 'member',
  request: z.object({ email: emailInput }),
  response: z.object({ user: chatUserSchema.strict().nullable() }),
} satisfies CallableContract;

export const openDirectConversationContract = {
  name: 'openDirectConversation',
  requiredRole: 'member',
  request: z.object({ userId: documentIdInput }),
  response: conversationIdSchema,
} satisfies CallableContract;

export const createGroupContract = {
  name: 'createGroup',
  requiredRole: 'member',
  request: groupNameInputSchema.extend({
    /** Repeating a request with the same `requestId` creates no second group. */
    requestId: documentIdInput,
    memberIds: z
      .array(documentIdInput)
      .min(1)
      .max(MAX_GROUP_SIZE - 1),
  }),
  response: conversationIdSchema,
} satisfies CallableContract;

const groupChangeSchema = z.discriminatedUnion('type', [
  groupNameInputSchema.extend({ type: z.literal('rename') }),
  z.object({ type: z.enum(['addMember', 'removeMember']), userId: documentIdInput }),
]);
export type GroupChange = z.infer<typeof groupChangeSchema>;

export const updateGroupContract = {
  name: 'updateGroup',
  requiredRole: 'member',
  request: conversationIdSchema.extend({ change: groupChangeSchema }),
  response: z.null(),
} satisfies CallableContract;

export const messageSearchResultSchema = z.object({
  conversationId: z.string(),
  messageId: z.string(),
  senderId: z.string(),
  sentAt: z.number(),
  text: z.string(),
});
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;

export const searchMessagesContract = {
  name: 'searchMessages',
  requiredRole: 'member',
  request: z.object({
    query: shortTextInput,
    cursor: z
      .string()
      .regex(/^\d[\w-]{1,400}$/)
      .nullish(),
  }),
  response: z.object({
    results: z.array(messageSearchResultSchema),
    nextCursor: z.string().nullable(),
  }),
} satisfies CallableContract;
export type MessageSearchPage = z.infer<typeof searchMessagesContract.response>;
