import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import { FUNCTIONS_URL, MEDIA_URL } from '../../config';
import { ACCOUNTS } from '../../seed/accounts';
import { pickFiles, pressButtons, typeQuery } from '../interactions';
import type { Scenario } from '../Scenario';
import { simulateBackendFault } from '../simulateBackendFault';

const params = { conversationId: 'azimut-sale' };
const threadRoute = { name: 'Conversation', params } as const;

async function attachPdf(page: Page, t: TFunction): Promise<void> {
  await pressButtons(page, t('chat.attach'));
  await pickFiles(page, t('chat.attachment.pdf'), 'dev/seed/friday-schedule.pdf');
}

async function findByEmail(page: Page, t: TFunction, email: string): Promise<void> {
  await typeQuery(page, email);
  await pressButtons(page, t('chat.findByEmail'));
  await page
    .getByRole('alert')
    .or(page.getByText(t('chat.external'), { exact: true }))
    .waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'chat-list', route: 'Chats', states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'chat-list-external', route: 'Chats', account: 'shipyard' },
  {
    name: 'chat-search',
    route: 'Chats',
    states: ['empty', 'offline'],
    prepare: page => typeQuery(page, 'survey'),
  },
  { name: 'chat-thread', route: threadRoute, states: ['empty', 'loading', 'offline'] },
  {
    name: 'chat-search-failed',
    route: 'Chats',
    async prepare(page) {
      await page.route(`${FUNCTIONS_URL}/**`, route => route.abort());
      await typeQuery(page, 'survey');
    },
  },
  {
    name: 'chat-thread-result',
    route: { name: 'Conversation', params: { ...params, messageId: 'message-3' } },
  },
  {
    name: 'chat-thread-reconnecting',
    route: 'Chats',
    async prepare(page, t) {
      await pressButtons(page, 'Azimut 50 sale');
      await page.getByTestId('message-list').waitFor();
      await pressButtons(page, t('chat.groupInfo'), t('common.back'), t('common.back'));
      await simulateBackendFault(page, 'error');
      await pressButtons(page, 'Azimut 50 sale');
      await page.getByText(t('chat.reconnecting')).waitFor();
    },
  },
  {
    name: 'chat-thread-new',
    route: { name: 'NewChat' },
    // Another account, so that the new conversation does not show in the admin's list.
    account: 'member',
    async prepare(page, t) {
      await pressButtons(page, ACCOUNTS.italianMember.name);
      await page.getByText(t('chat.noMessagesMessage')).waitFor();
    },
  },
  {
    name: 'chat-attach',
    route: threadRoute,
    prepare: (page, t) => pressButtons(page, t('chat.attach')),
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
      await pressButtons(page, t('chat.send'));
      await page.getByText(t('chat.status.failed')).waitFor();
    },
  },
  {
    name: 'chat-pdf',
    route: threadRoute,
    states: ['offline'],
    prepare: page => pressButtons(page, 'Friday schedule.pdf'),
  },
  {
    name: 'chat-new',
    route: { name: 'NewChat' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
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
    states: ['offline'],
    async prepare(page, t) {
      await page.getByLabel(t('chat.groupName')).fill('Genoa boat show');
      await pressButtons(page, ACCOUNTS.member.name);
    },
  },
  { name: 'chat-group', route: { name: 'GroupInfo', params }, states: ['offline'] },
  {
    name: 'chat-group-leave',
    route: { name: 'GroupInfo', params },
    prepare: (page, t) => pressButtons(page, t('chat.leaveGroup')),
  },
  { name: 'chat-group-name', route: { name: 'GroupName', params }, states: ['offline'] },
  { name: 'chat-group-add', route: { name: 'AddGroupMember', params }, states: ['offline'] },
  { name: 'chat-group-external', route: { name: 'GroupInfo', params }, account: 'shipyard' },
  {
    name: 'chat-contact',
    route: { name: 'ContactDetail', params: { contactId: 'marco-rossi' } },
    states: ['offline'],
    async prepare(page, t) {
      await page.getByRole('button', { name: t('chat.chat'), exact: true }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
