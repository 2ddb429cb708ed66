import { FieldPath, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { ChatUser } from '../../../src/domain/chatContracts';
import type { MemberProfile } from '../../../src/domain/conversation';
import { userSchema, type User } from '../../../src/domain/user';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { fetchDocument, fetchDocuments, findRecord, queryWorkgroup } from '../shared/records';
import { queryConversations } from './conversationLists';

const LOOKUP_RATE_LIMIT = { maxCount: 30, windowMs: 10 * 60_000 };

async function createProfile(
  { name, workgroupId }: User,
  transaction?: Transaction,
): Promise<MemberProfile> {
  const workgroup = await findRecord('workgroups', workgroupId, workgroupId, transaction);
  return { name, company: workgroup?.name ?? '', workgroupId };
}

/** Throws `not-found` unless `userId` is an active user. */
export async function fetchProfile(userId: string): Promise<MemberProfile> {
  const user = await fetchDocument(userSchema, getFirestore().doc(`users/${userId}`));
  if (!user?.active) throw new HttpsError('not-found', `user ${userId} is missing or inactive`);
  return createProfile(user);
}

export async function findUserByEmail(
  caller: Pick<User, 'id'>,
  { email }: { email: string },
): Promise<{ user: ChatUser | null }> {
  if (!(await consumeRateLimit(`findUserByEmail_${caller.id}`, LOOKUP_RATE_LIMIT))) {
    throw new HttpsError('resource-exhausted', `user ${caller.id} exceeded the lookup rate limit`);
  }
  const users = await fetchDocuments(
    userSchema,
    getFirestore().collection('users').where('email', '==', email.toLowerCase()),
  );
  const user = users.find(({ active }) => active);
  if (!user) return { user: null };
  const { name, company } = await createProfile(user);
  return { user: { id: user.id, name, company } };
}

/** Copies the user's current name and company into each of their conversations. */
export async function refreshProfile(userId: string): Promise<void> {
  const firestore = getFirestore();
  const conversations = await queryConversations(userId).get();
  await firestore.runTransaction(async transaction => {
    const user = await fetchDocument(userSchema, firestore.doc(`users/${userId}`), transaction);
    if (!user) return;
    const profile = await createProfile(user, transaction);
    for (const { ref } of conversations.docs) {
      transaction.update(ref, new FieldPath('profilesByUserId', userId), profile);
    }
  });
}

export async function refreshWorkgroupProfiles(workgroupId: string): Promise<void> {
  const users = await queryWorkgroup('users', workgroupId).select().get();
  for (const { id } of users.docs) await refreshProfile(id);
}
