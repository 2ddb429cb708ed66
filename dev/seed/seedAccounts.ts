import { provisionUser } from '../../functions/src/provisioning/provisionUser';
import { provisionWorkgroup } from '../../functions/src/provisioning/provisionWorkgroup';
import { ACCOUNTS, TEST_PASSWORD, WORKGROUPS } from './accounts';

export async function seedAccounts(): Promise<void> {
  await Promise.all(Object.values(WORKGROUPS).map(provisionWorkgroup));
  for (const { description, ...user } of Object.values(ACCOUNTS)) {
    await provisionUser({ ...user, password: TEST_PASSWORD });
  }
}
