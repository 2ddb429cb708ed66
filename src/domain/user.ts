import { z } from 'zod';
import { storedBoolean, storedText, storedTextList, workgroupRecordSchema } from './fields';
import { localeSchema } from './locale';

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

/** Who made a user inactive: an admin, the operator, or the operator for the whole workgroup. */
const inactiveReasonSchema = z.enum(['admin', 'operator', 'workgroup']);
type InactiveReason = z.infer<typeof inactiveReasonSchema>;

export const userSchema = workgroupRecordSchema.extend({
  name: storedText,
  email: storedText,
  role: roleSchema.catch('member'),
  locale: localeSchema.catch('en'),
  pushTokens: storedTextList,
  notificationsEnabled: z.boolean().catch(true),
  active: storedBoolean,
  inactiveReasons: z.array(inactiveReasonSchema).catch([]),
});
export type User = z.infer<typeof userSchema>;

export function isActiveAdmin(user: User): boolean {
  return user.active && user.role === 'admin';
}

/** Whether `user` may delete a boat or berth of their workgroup. */
export function isListerOrAdmin(user: User, record: { listerUserId: string }): boolean {
  return user.role === 'admin' || user.id === record.listerUserId;
}

/** An inactive user with no recorded reason, as after a console edit, counts as the operator's. */
export function listInactiveReasons(user: User): InactiveReason[] {
  if (user.active) return [];
  return user.inactiveReasons.length > 0 ? user.inactiveReasons : ['operator'];
}

/** Adds or removes one reason. A user is active only when no reason remains. */
export function calculateAccess(
  user: User,
  reason: InactiveReason,
  isAllowed: boolean,
): Pick<User, 'active' | 'inactiveReasons'> {
  const otherReasons = listInactiveReasons(user).filter(other => other !== reason);
  const inactiveReasons = isAllowed ? otherReasons : [...otherReasons, reason];
  return { active: inactiveReasons.length === 0, inactiveReasons };
}
