import { setPreviewOnline } from '../../browser';
import { ACCOUNTS } from '../../seed/accounts';
import { pressButtons } from '../interactions';
import type { Scenario } from '../Scenario';
import { simulateWriteFault } from '../simulateWriteFault';

const route = { name: 'Settings' } as const;

export const scenarios: Scenario[] = [
  { name: 'settings', route, states: ['offline'] },
  {
    name: 'settings-admin',
    route,
    prepare: page => page.getByText(/^Keelson \d/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-as-member',
    route,
    account: 'member',
    prepare: page => page.getByText(/^Keelson \d/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-appearance',
    route,
    prepare: (page, t) => pressButtons(page, t('settings.appearance')),
  },
  {
    name: 'settings-language',
    route,
    prepare: (page, t) => pressButtons(page, t('settings.language')),
  },
  {
    name: 'settings-sign-out',
    route,
    prepare: (page, t) => pressButtons(page, t('settings.signOut')),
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
      await pressButtons(page, t('settings.pendingEdits'));
    },
  },
  {
    name: 'settings-failed',
    route,
    async prepare(page, t) {
      await simulateWriteFault(page, 'users', 'failed');
      await page.getByRole('switch').click();
      await pressButtons(page, t('settings.pendingEdits'));
      await page.getByText(t('settings.sendFailed')).waitFor();
    },
  },
  {
    name: 'settings-company',
    route: { name: 'CompanyEditor' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'members',
    route: { name: 'MemberList' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'member',
    route: { name: 'MemberDetail', params: { userId: ACCOUNTS.member.id } },
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'member-last-admin',
    route: { name: 'MemberDetail', params: { userId: ACCOUNTS.admin.id } },
  },
  {
    name: 'member-suspend',
    route: { name: 'MemberDetail', params: { userId: ACCOUNTS.member.id } },
    prepare: (page, t) => pressButtons(page, t('settings.suspend')),
  },
  {
    name: 'member-inactive',
    route: { name: 'MemberDetail', params: { userId: ACCOUNTS.inactive.id } },
  },
];
