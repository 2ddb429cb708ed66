import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { provisionUser } from '../../functions/src/provisioning/provisionUser';
import { provisionWorkgroup } from '../../functions/src/provisioning/provisionWorkgroup';
import { setUserAccess, setWorkgroupAccess } from '../../functions/src/provisioning/setAccess';
import { fetchDocuments, queryWorkgroup, requireRecord } from '../../functions/src/shared/records';
import { documentIdInput, emailInput, requiredTextInput } from '../../src/domain/fields';
import { localeSchema } from '../../src/domain/locale';
import { roleSchema, userSchema } from '../../src/domain/user';
import { workgroupInputSchema, workgroupSchema } from '../../src/domain/workgroup';

const userOptionsSchema = z.object({
  workgroup: documentIdInput,
  name: requiredTextInput,
  email: emailInput,
  role: roleSchema,
  locale: localeSchema,
});

const workgroupOptionsSchema = workgroupInputSchema
  .pick({ name: true, country: true })
  .extend({ adminName: requiredTextInput, adminEmail: emailInput, locale: localeSchema });

function parseOptions<Output>(schema: z.ZodType<Output>, options: unknown): Output {
  const result = schema.safeParse(options);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

async function findUserId(email: string): Promise<string | undefined> {
  const { users } = await getAuth().getUsers([{ email: email.toLowerCase() }]);
  return users[0]?.uid;
}

async function requireUserId(email: string): Promise<string> {
  const userId = await findUserId(email);
  if (!userId) throw new Error(`no account has email ${email}`);
  return userId;
}

export async function printPasswordLink(email: string): Promise<void> {
  await requireUserId(email);
  console.log(`Password link for ${email}: ${await getAuth().generatePasswordResetLink(email)}`);
}

export async function createUser(options: unknown): Promise<void> {
  const { workgroup: workgroupId, ...fields } = parseOptions(userOptionsSchema, options);
  const workgroup = await requireRecord('workgroups', workgroupId, workgroupId);
  if (!workgroup.active) throw new Error(`workgroup ${workgroupId} is not active`);
  // Nobody learns this password; the user sets their own through the link.
  console.log(
    `Created user ${await provisionUser({ ...fields, workgroupId, password: randomUUID() })}`,
  );
  await printPasswordLink(fields.email);
}

export async function createWorkgroup(options: unknown): Promise<void> {
  const { adminName, adminEmail, locale, ...fields } = parseOptions(
    workgroupOptionsSchema,
    options,
  );
  if (await findUserId(adminEmail))
    throw new Error(`an account with email ${adminEmail} already exists`);
  const { workgroupId } = await provisionWorkgroup({ ...fields, languages: [locale] });
  console.log(`Created workgroup ${workgroupId}`);
  await createUser({
    workgroup: workgroupId,
    name: adminName,
    email: adminEmail,
    role: 'admin',
    locale,
  });
}

export async function changeUserAccess(email: string, isAllowed: boolean): Promise<void> {
  const inactiveReasons = await setUserAccess(await requireUserId(email), isAllowed);
  console.log(
    inactiveReasons.length === 0
      ? `${email} is active`
      : `${email} is inactive; inactiveReasons: ${inactiveReasons.join(', ')}`,
  );
}

export async function changeWorkgroupAccess(
  workgroupId: string,
  isAllowed: boolean,
): Promise<void> {
  await setWorkgroupAccess(workgroupId, isAllowed);
  console.log(`Workgroup ${workgroupId} is ${isAllowed ? 'active' : 'inactive'}`);
}

export async function printWorkgroups(): Promise<void> {
  console.table(await fetchDocuments(workgroupSchema, getFirestore().collection('workgroups')), [
    'id',
    'name',
    'country',
    'active',
  ]);
}

export async function printUsers(workgroupId: string): Promise<void> {
  console.table(await fetchDocuments(userSchema, queryWorkgroup('users', workgroupId)), [
    'email',
    'name',
    'role',
    'active',
  ]);
}
