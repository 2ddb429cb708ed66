import { activitySchema } from '../../../src/domain/activity';
import { boatSchema } from '../../../src/domain/boat';
import { contactSchema } from '../../../src/domain/contact';
import type { ExportType } from '../../../src/domain/importContracts';
import { userSchema, type User } from '../../../src/domain/user';
import { fetchDocuments, queryWorkgroup } from '../shared/records';
import { formatBoats, formatContacts } from './formatExport';

/** Returns every contact or boat of the workgroup as CSV text. */
export async function exportRecords(
  { workgroupId, locale }: User,
  recordType: ExportType,
): Promise<string> {
  const users = await fetchDocuments(userSchema, queryWorkgroup('users', workgroupId));
  const context = { locale, emailsByUserId: new Map(users.map(user => [user.id, user.email])) };
  const query = queryWorkgroup(recordType, workgroupId);
  if (recordType === 'boats') return formatBoats(await fetchDocuments(boatSchema, query), context);

  const [contacts, notes] = await Promise.all([
    fetchDocuments(contactSchema, query),
    fetchDocuments(
      activitySchema,
      queryWorkgroup('activities', workgroupId).where('type', '==', 'note'),
    ),
  ]);
  return formatContacts(contacts, notes, context);
}
