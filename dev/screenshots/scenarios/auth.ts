import { setPreviewOnline, submitCredentials } from '../../browser';
import { ACCOUNTS } from '../../seed/accounts';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'sign-in', account: null },
  {
    name: 'sign-in-inactive',
    account: null,
    async prepare(page) {
      await submitCredentials(page, ACCOUNTS.inactive.email);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    account: null,
    async prepare(page) {
      await setPreviewOnline(page, false);
      await submitCredentials(page, ACCOUNTS.admin.email);
    },
  },
];
