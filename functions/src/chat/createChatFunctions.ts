import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  createGroupContract,
  findUserByEmailContract,
  openDirectConversationContract,
  searchMessagesContract,
  updateGroupContract,
} from '../../../src/domain/chatContracts';
import { registerPushTokenContract, unregisterPushTokenContract } from '../../../src/domain/push';
import type { PushSender } from '../push/PushSender';
import { assignPushToken, removePushTokens } from '../push/pushTokens';
import { createCallable } from '../shared/createCallable';
import { createGroup, openDirectConversation } from './createConversation';
import { handleMessageWrite } from './handleMessageWrite';
import { findUserByEmail, refreshProfile, refreshWorkgroupProfiles } from './memberProfiles';
import { hasIndexEntry } from './messageIndex';
import { searchMessages } from './searchMessages';
import { updateGroup } from './updateGroup';

export interface ChatAdapters {
  pushSender: PushSender;
}

function createRenameTrigger(collection: string, handleRename: (id: string) => Promise<void>) {
  return onDocumentUpdated({ document: `${collection}/{id}`, retry: true }, async ({ data }) => {
    if (data && data.before.get('name') !== data.after.get('name'))
      await handleRename(data.after.id);
  });
}

export function createChatFunctions({ pushSender }: ChatAdapters) {
  return {
    findUserByEmail: createCallable(findUserByEmailContract, findUserByEmail),
    openDirectConversation: createCallable(openDirectConversationContract, openDirectConversation),
    createGroup: createCallable(createGroupContract, createGroup),
    updateGroup: createCallable(updateGroupContract, updateGroup),
    searchMessages: createCallable(searchMessagesContract, searchMessages),
    registerPushToken: createCallable(registerPushTokenContract, async (caller, { token }) => {
      await assignPushToken(caller, token);
      return null;
    }),
    unregisterPushToken: createCallable(unregisterPushTokenContract, async (caller, { token }) => {
      await removePushTokens(caller.id, [token]);
      return null;
    }),
    onMessageWritten: onDocumentWritten(
      { document: 'conversations/{conversationId}/messages/{messageId}', retry: true },
      async ({ data, params: { conversationId, messageId } }) => {
        // A repeated create event returns before the transaction locks the conversation.
        if (data && !data.before.exists && (await hasIndexEntry(conversationId, data.after)))
          return;
        await handleMessageWrite(pushSender, conversationId, messageId);
      },
    ),
    onUserRenamed: createRenameTrigger('users', refreshProfile),
    onWorkgroupRenamed: createRenameTrigger('workgroups', refreshWorkgroupProfiles),
  };
}
