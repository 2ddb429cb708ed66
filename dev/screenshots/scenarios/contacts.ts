import type { Page } from 'playwright-core';
import type { Scenario } from '../Scenario';

const params = { contactId: 'marco-rossi' };
const route = { name: 'ContactDetail', params } as const;
const newContactRoute = { name: 'ContactEditor', params: {} } as const;

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

export const scenarios: Scenario[] = [
  { name: 'today', route: 'Today', states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'today-expanded',
    route: 'Today',
    prepare: (page, t) => pressButtons(page, t('common.showAll', { total: 10 })),
  },
  { name: 'contacts', route: 'Contacts', states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'contacts-search',
    route: 'Contacts',
    prepare: page => page.getByRole('searchbox').fill('dentist lavagna'),
  },
  {
    name: 'contacts-no-results',
    route: 'Contacts',
    prepare: page => page.getByRole('searchbox').fill('submarine'),
  },
  { name: 'contact', route, states: ['empty', 'offline'] },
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
  { name: 'contact-editor', route: { name: 'ContactEditor', params } },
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
  },
  {
    name: 'contact-picker',
    route: { name: 'CardEditor', params: {} },
    prepare: (page, t) => pressButtons(page, t('deals.contact')),
  },
];
