import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import { MEDIA_URL } from '../../config';
import { ACCOUNTS } from '../../seed/accounts';
import type { Scenario } from '../Scenario';
import { simulateBackendFault } from '../simulateBackendFault';

const params = { conversationId: 'azimut-sale' };
const threadRoute = { name: 'Conversation', params } as const;

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function attachPdf(page: Page, t: TFunction): Promise<void> {
  await clickButton(page, t('chat.attach'));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, t('chat.attachment.pdf')),
  ]);
  await fileChooser.setFiles('dev/seed/friday-schedule.pdf');
}

async function findByEmail(page: Page, t: TFunction, email: string): Promise<void> {
  await page.getByRole('searchbox').fill(email);
  await clickButton(page, t('chat.findByEmail'));
  await page
    .getByRole('alert')
    .or(page.getByText(t('chat.external'), { exact: true }))
    .waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'chat-list', route: 'Chats', states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'chat-search',
    route: 'Chats',
    states: ['empty', 'offline'],
    prepare: page => page.getByRole('searchbox').fill('survey'),
  },
  { name: 'chat-thread', route: threadRoute, states: ['empty', 'loading', 'offline'] },
  {
    name: 'chat-thread-result',
    route: { name: 'Conversation', params: { ...params, messageId: 'message-3' } },
  },
  {
    name: 'chat-thread-reconnecting',
    route: 'Chats',
    async prepare(page, t) {
      await clickButton(page, 'Azimut 50 sale');
      await page.getByTestId('message-list').waitFor();
      await clickButton(page, t('chat.groupInfo'));
      await clickButton(page, t('common.back'));
      await clickButton(page, t('common.back'));
      await simulateBackendFault(page, 'error');
      await clickButton(page, 'Azimut 50 sale');
      await page.getByText(t('chat.reconnecting')).waitFor();
    },
  },
  {
    name: 'chat-thread-new',
    route: { name: 'NewChat' },
    async prepare(page, t) {
      await clickButton(page, ACCOUNTS.italianMember.name);
      await page.getByText(t('chat.noMessagesMessage')).waitFor();
    },
  },
  {
    name: 'chat-attach',
    route: threadRoute,
    prepare: (page, t) => clickButton(page, t('chat.attach')),
  },
  {
    name: 'chat-too-long',
    route: threadRoute,
    async prepare(page, t) {
      await attachPdf(page, t);
      await page.getByRole('textbox').fill('Inventory and equipment. '.repeat(170));
    },
  },
  {
    name: 'chat-failed',
    route: threadRoute,
    async prepare(page, t) {
      await attachPdf(page, t);
      await page.route(`${MEDIA_URL}/**/*.pdf`, route => route.abort());
      await clickButton(page, t('chat.send'));
      await page.getByText(t('chat.status.failed')).waitFor();
    },
  },
  {
    name: 'chat-pdf',
    route: threadRoute,
    prepare: page => clickButton(page, 'Friday schedule.pdf'),
  },
  { name: 'chat-new', route: { name: 'NewChat' }, states: ['empty', 'offline'] },
  {
    name: 'chat-new-external',
    route: { name: 'NewChat' },
    prepare: (page, t) => findByEmail(page, t, ACCOUNTS.partner.email),
  },
  {
    name: 'chat-new-unknown',
    route: { name: 'NewChat' },
    prepare: (page, t) => findByEmail(page, t, 'nobody@example.com'),
  },
  {
    name: 'chat-group-new',
    route: { name: 'NewGroup' },
    async prepare(page, t) {
      await page.getByLabel(t('chat.groupName')).fill('Genoa boat show');
      await clickButton(page, ACCOUNTS.member.name);
    },
  },
  { name: 'chat-group', route: { name: 'GroupInfo', params }, states: ['offline'] },
  {
    name: 'chat-group-leave',
    route: { name: 'GroupInfo', params },
    prepare: (page, t) => clickButton(page, t('chat.leaveGroup')),
  },
  { name: 'chat-group-name', route: { name: 'GroupName', params } },
  { name: 'chat-group-add', route: { name: 'AddGroupMember', params } },
];
