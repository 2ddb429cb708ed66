import { confirmPasswordReset } from 'firebase/auth';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { TEST_PASSWORD } from '../../dev/seed/accounts';
import { setUserAccess, setWorkgroupAccess } from '../../functions/src/provisioning/setAccess';
import { createDevice } from '../support/devices';
import {
  createAdmin,
  createMember,
  createTestId,
  fetchServerDocument,
  fetchServerRecords,
} from '../support/factories';

async function runOperator(...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'scripts/operator/index.ts', ...args],
    { env: process.env },
  );
  return stdout;
}

it('creates a workgroup whose admin sets a password through the link and finds the default board', async () => {
  const email = `${createTestId()}@example.com`;
  const device = createDevice();

  const output = await runOperator(
    'create-workgroup',
    '--name=Riviera',
    '--country=it',
    '--admin-name=Ada',
    `--admin-email=${email}`,
  );
  await confirmPasswordReset(
    device.backend.auth,
    /oobCode=([\w-]+)/.exec(output)?.[1] ?? '',
    TEST_PASSWORD,
  );
  const { sync, initialUser } = await device.signIn({ email });

  expect(initialUser.role).toBe('admin');
  expect([...sync.store.getRecords('boards').values()]).toMatchObject([{ name: 'Sales' }]);
});

it('creates no workgroup when the admin email is taken', async () => {
  const { email } = await createAdmin();

  const result = runOperator(
    'create-workgroup',
    '--name=Riviera',
    '--country=IT',
    '--admin-name=Ada',
    `--admin-email=${email}`,
  );

  await expect(result).rejects.toMatchObject({
    stdout: '',
    stderr: `an account with email ${email} already exists\n`,
  });
});

it('deactivates a user by email in any letter case', async () => {
  const user = await createAdmin();

  await runOperator('deactivate-user', user.email.toUpperCase());

  expect(await fetchServerDocument(`users/${user.id}`)).toMatchObject({ active: false });
});

it('deactivates every user of a workgroup', async () => {
  const admin = await createAdmin();
  await createMember(admin);

  await runOperator('deactivate-workgroup', admin.workgroupId);

  expect(await fetchServerRecords('users', admin)).toMatchObject([
    { active: false },
    { active: false },
  ]);
});

it('keeps an individually deactivated user inactive when the workgroup is activated', async () => {
  const admin = await createAdmin();
  const member = await createMember(admin);
  await setUserAccess(member.id, false);
  await setWorkgroupAccess(admin.workgroupId, false);

  await runOperator('activate-workgroup', admin.workgroupId);

  expect(await fetchServerDocument(`users/${admin.id}`)).toMatchObject({ active: true });
  expect(await fetchServerDocument(`users/${member.id}`)).toMatchObject({ active: false });
});
