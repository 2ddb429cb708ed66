import { userSchema, type User } from '../../../src/domain/user';
import { fetchDocuments, findRecord, queryWorkgroup } from '../shared/records';

/** Returns the member with `userId` if they are active, and otherwise an active admin. */
export async function findResponsibleUser(
  workgroupId: string,
  userId: string | null,
): Promise<User | null> {
  const user = await findRecord('users', workgroupId, userId);
  if (user?.active) return user;
  const admins = await fetchDocuments(
    userSchema,
    queryWorkgroup('users', workgroupId)
      .where('role', '==', 'admin')
      .where('active', '==', true)
      .limit(1),
  );
  return admins[0] ?? null;
}
