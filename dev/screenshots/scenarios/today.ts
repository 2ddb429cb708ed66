import type { Page } from 'playwright-core';
import { pressButtons, scrollToHeading } from '../interactions';
import type { Scenario } from '../Scenario';
import { simulateBackendFault } from '../simulateBackendFault';

/** Keeps `tel:` links from leaving the preview. */
function disableLinks(page: Page): Promise<void> {
  return page.evaluate('HTMLAnchorElement.prototype.click = () => {}');
}

export const scenarios: Scenario[] = [
  { name: 'today', route: 'Today', states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'today-expanded',
    route: 'Today',
    prepare: (page, t) => pressButtons(page, t('common.showAll', { total: 10 })),
  },
  {
    name: 'today-enquiries',
    route: 'Today',
    prepare: (page, t) => scrollToHeading(page, t('today.enquiries')),
  },
  {
    name: 'today-call-logged',
    route: 'Today',
    async prepare(page, t) {
      // The call stays in the queue, so the other scenarios keep their suggestion.
      await simulateBackendFault(page, 'loading');
      await disableLinks(page);
      await pressButtons(page, t('today.start.call', { name: 'Lena Brandt' }));
      await page.getByRole('button', { name: t('contacts.addOutcome') }).waitFor();
    },
  },
];
