import { setPreviewOnline } from '../../browser';
import { ACCOUNTS } from '../../seed/accounts';
import type { Scenario } from '../Scenario';

const route = { name: 'Settings' } as const;

export const scenarios: Scenario[] = [
  { name: 'settings', route, states: ['offline'] },
  {
    name: 'settings-admin',
    route,
    prepare: page => page.getByText(/^Keelson \d/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-language',
    route,
    prepare: (page, t) => page.getByRole('button', { name: t('settings.language') }).click(),
  },
  {
    name: 'settings-sign-out',
    route,
    prepare: (page, t) => page.getByRole('button', { name: t('settings.signOut') }).click(),
  },
  { name: 'settings-profile', route: { name: 'Profile' } },
  { name: 'settings-password', route: { name: 'PasswordEditor' }, states: ['offline'] },
  { name: 'settings-synced', route: { name: 'PendingEdits' } },
  {
    name: 'settings-pending',
    route,
    async prepare(page, t) {
      await setPreviewOnline(page, false);
      await page.getByRole('switch').click();
      await page.getByRole('button', { name: t('settings.pendingEdits') }).click();
    },
  },
  { name: 'settings-company', route: { name: 'CompanyEditor' }, states: ['empty', 'offline'] },
  { name: 'members', route: { name: 'MemberList' }, states: ['loading', 'error', 'offline'] },
  {
    name: 'member',
    route: { name: 'MemberDetail', params: { userId: ACCOUNTS.member.id } },
    states: ['offline'],
  },
  {
    name: 'member-inactive',
    route: { name: 'MemberDetail', params: { userId: ACCOUNTS.inactive.id } },
  },
];
