import { FieldPath, getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { ChatUser } from '../../../src/domain/chatContracts';
import type { MemberProfile } from '../../../src/domain/conversation';
import { userSchema, type User } from '../../../src/domain/user';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { fetchDocument, fetchDocuments, findRecord } from '../shared/records';
import { queryConversations } from './queryConversations';

const LOOKUP_RATE_LIMIT = { maxCount: 30, windowMs: 10 * 60_000 };

async function fetchCompanyName({ workgroupId }: User): Promise<string> {
  return (await findRecord('workgroups', workgroupId, workgroupId))?.name ?? '';
}

/** Throws `not-found` unless `userId` is an active user. */
export async function fetchProfile(userId: string): Promise<MemberProfile> {
  const user = await fetchDocument(userSchema, getFirestore().doc(`users/${userId}`));
  if (!user?.active) throw new HttpsError('not-found', `user ${userId} is missing or inactive`);
  return { name: user.name, company: await fetchCompanyName(user), workgroupId: user.workgroupId };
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
  return { user: { id: user.id, name: user.name, company: await fetchCompanyName(user) } };
}

/** Copies the user's current name into each of their conversations. */
export async function refreshProfileName(userId: string): Promise<void> {
  const firestore = getFirestore();
  const conversations = await queryConversations(userId).get();
  await firestore.runTransaction(async transaction => {
    const user = await fetchDocument(userSchema, firestore.doc(`users/${userId}`), transaction);
    if (!user) return;
    for (const { ref } of conversations.docs) {
      transaction.update(ref, new FieldPath('profilesByUserId', userId, 'name'), user.name);
    }
  });
}
