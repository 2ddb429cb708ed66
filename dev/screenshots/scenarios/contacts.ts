import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import { pressButtons, scrollToHeading, typeQuery } from '../interactions';
import type { Scenario } from '../Scenario';
import { simulateBackendFault } from '../simulateBackendFault';
import { simulateWriteFault } from '../simulateWriteFault';

const params = { contactId: 'marco-rossi' };
const route = { name: 'ContactDetail', params } as const;
const newContactRoute = { name: 'ContactEditor', params: {} } as const;

/** Opens the editor from the contact's page, and saves a second phone number. */
async function addPhone(page: Page, t: TFunction): Promise<void> {
  await pressButtons(page, t('common.edit'), t('contacts.add.phones'));
  await page
    .getByLabel(`${t('contacts.label.phones')} 2`, { exact: true })
    .fill('+39 0185 555 042');
  await pressButtons(page, t('common.save'));
}

export const scenarios: Scenario[] = [
  { name: 'contacts', route: 'Contacts', states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'contacts-search',
    route: 'Contacts',
    prepare: page => typeQuery(page, 'dentist lavagna'),
  },
  {
    name: 'contacts-no-results',
    route: 'Contacts',
    prepare: page => typeQuery(page, 'submarine'),
  },
  { name: 'contact', route, states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'contact-as-member', route, account: 'member' },
  {
    name: 'contact-colleague',
    route: { name: 'ContactDetail', params: { contactId: 'maximilian-von-hohenberg-lindenau' } },
  },
  {
    name: 'contact-no-habits',
    route: { name: 'ContactDetail', params: { contactId: 'paolo-bianchi' } },
  },
  {
    name: 'contact-links',
    route,
    prepare: (page, t) => scrollToHeading(page, t('contacts.openDeals')),
  },
  {
    name: 'contact-timeline',
    route,
    prepare: (page, t) => scrollToHeading(page, t('contacts.timeline')),
  },
  {
    name: 'contact-matches',
    route,
    prepare: (page, t) => pressButtons(page, new RegExp(t('common.showAll', { total: '\\d+' }))),
  },
  {
    name: 'contact-translation',
    route: { name: 'ContactDetail', params: { contactId: 'julien-moreau' } },
    async prepare(page, t) {
      await scrollToHeading(page, t('contacts.timeline'));
      await pressButtons(page, t('contacts.translate'));
      await page.getByText(t('contacts.automaticTranslation')).waitFor();
      await scrollToHeading(page, t('contacts.timeline'));
    },
  },
  {
    name: 'contact-link-kind',
    route,
    prepare: (page, t) => pressButtons(page, t('contacts.linkBoat'), /^Azimut/),
  },
  {
    name: 'contact-menu',
    route,
    prepare: (page, t) => pressButtons(page, t('common.moreActions')),
  },
  {
    name: 'contact-hand-over',
    route,
    prepare: (page, t) => pressButtons(page, t('common.moreActions'), t('contacts.handOver')),
  },
  {
    name: 'contact-delete',
    route,
    prepare: (page, t) => pressButtons(page, t('common.moreActions'), t('contacts.deleteContact')),
  },
  {
    name: 'contact-hand-over-confirmation',
    route,
    prepare: (page, t) =>
      pressButtons(page, t('common.moreActions'), t('contacts.handOver'), /^Luca Ferri/),
  },
  {
    name: 'contact-unlink',
    route,
    prepare: (page, t) => pressButtons(page, t('contacts.removeItem', { label: 'Prestige 420' })),
  },
  {
    name: 'contact-note-menu',
    route,
    prepare: (page, t) =>
      pressButtons(page, t('contacts.activityActions', { title: t('contacts.activity.note') })),
  },
  {
    name: 'contact-pending',
    route,
    async prepare(page, t) {
      await simulateBackendFault(page, 'loading');
      await addPhone(page, t);
    },
  },
  {
    name: 'contact-phone-chooser',
    route,
    async prepare(page, t) {
      await simulateBackendFault(page, 'loading');
      await addPhone(page, t);
      await page.getByRole('button', { name: t('contacts.action.call'), exact: true }).click();
    },
  },
  {
    name: 'contact-rejected-edit',
    route,
    async prepare(page, t) {
      await simulateWriteFault(page, 'contacts', 'rejected');
      await addPhone(page, t);
      await page.getByText(t('common.rejectedTitle')).waitFor();
    },
  },
  {
    name: 'contacts-failed',
    route: 'Contacts',
    async prepare(page, t) {
      await pressButtons(page, /^Alessandro Ricci/);
      await simulateWriteFault(page, 'contacts', 'failed');
      await addPhone(page, t);
      await page.getByRole('button', { name: t('common.notSynced') }).waitFor();
      await pressButtons(page, t('common.back'));
    },
  },
  {
    name: 'contact-editor',
    route: { name: 'ContactEditor', params },
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'contact-editor-errors',
    route: newContactRoute,
    async prepare(page, t) {
      await page.getByLabel(t('contacts.label.emails'), { exact: true }).fill('marco@');
      await pressButtons(page, t('common.save'));
    },
  },
  {
    name: 'contact-editor-discard',
    route: newContactRoute,
    async prepare(page, t) {
      await page.getByLabel(t('contacts.name'), { exact: true }).fill('Marta');
      await pressButtons(page, t('common.back'));
    },
  },
  {
    name: 'contact-editor-habits',
    route: { name: 'ContactEditor', params },
    prepare: (page, t) => scrollToHeading(page, t('contacts.habits')),
  },
  {
    name: 'contact-duplicate',
    route: newContactRoute,
    async prepare(page, t) {
      await page.getByLabel(t('contacts.name'), { exact: true }).fill('M. Rossi');
      await page
        .getByLabel(t('contacts.label.emails'), { exact: true })
        .fill('marco.rossi@example.com');
      await pressButtons(page, t('common.save'));
    },
  },
  {
    name: 'contact-note',
    route: { name: 'NoteEditor', params: { ...params, activityId: 'marco-rossi-call' } },
    states: ['empty', 'loading', 'error'],
  },
  {
    name: 'contact-picker',
    route: { name: 'CardEditor', params: {} },
    states: ['empty'],
    prepare: (page, t) => pressButtons(page, t('deals.contact')),
  },
  // The screen throws without its `params`.
  { name: 'crash', route: { name: 'ContactDetail' } },
];
