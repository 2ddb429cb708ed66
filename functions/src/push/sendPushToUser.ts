import { getFirestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { Locale } from '../../../src/domain/locale';
import type { PushContent } from '../../../src/domain/push';
import { userSchema } from '../../../src/domain/user';
import { fetchDocument } from '../shared/records';
import type { PushSender } from './PushSender';
import { removePushTokens } from './pushTokens';

/**
 * Pushes to each phone of an active user who has notifications on. A vendor failure is logged and
 * not thrown, so it never makes the calling trigger run again.
 */
export async function sendPushToUser(
  pushSender: PushSender,
  userId: string,
  createContent: (locale: Locale) => PushContent,
): Promise<void> {
  const user = await fetchDocument(userSchema, getFirestore().doc(`users/${userId}`));
  if (!user?.active || !user.notificationsEnabled || user.pushTokens.length === 0) return;
  try {
    const { invalidTokens } = await pushSender.send(user.pushTokens, createContent(user.locale));
    await removePushTokens(userId, invalidTokens);
  } catch (error) {
    warn(`Push to user ${userId} failed`, error);
  }
}
