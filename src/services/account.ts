import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';
import type { User } from '../domain/user';
import { updateRecord } from './recordMutations';
import type { Session } from './session/Session';
import { classifySignInError } from './session/signInError';

type ProfileFields = Partial<Pick<User, 'name' | 'locale' | 'notificationsEnabled'>>;

export function updateProfile(session: Session, user: User, fields: ProfileFields): Promise<void> {
  return updateRecord(session, 'users', user.name, user, fields);
}

/** Returns false when `currentPassword` is wrong. */
export async function changePassword(
  { auth }: Session,
  currentPassword: string,
  newPassword: string,
): Promise<boolean> {
  const authUser = auth.currentUser;
  if (!authUser?.email) throw new Error('auth.currentUser has no email');
  try {
    await reauthenticateWithCredential(
      authUser,
      EmailAuthProvider.credential(authUser.email, currentPassword),
    );
  } catch (error) {
    if (classifySignInError(error) === 'invalidCredentials') return false;
    throw error;
  }
  await updatePassword(authUser, newPassword);
  return true;
}
