import type { Page } from 'playwright-core';
import { signInToPreview } from '../../dev/browser';
import { DEV_SERVER_URL } from '../../dev/config';
import { createPage } from '../support/browser';
import { fetchServerRecords } from '../support/factories';
import { createWebsite } from '../support/publishing';

async function openBoatPage(key: string): Promise<Page> {
  const page = await createPage();
  await page.goto(`${DEV_SERVER_URL}/site?key=${key}`);
  await page.getByRole('link', { name: /Prestige 420/ }).click();
  return page;
}

async function submitEnquiry(page: Page): Promise<void> {
  await page.getByLabel('Name').fill('Anke Visser');
  await page.getByLabel('Email').fill('anke@example.com');
  await page.getByLabel('Message').fill('Can I see her on Friday?');
  await page.getByRole('button', { name: 'Send enquiry' }).click();
}

it('delivers an enquiry from the sample site to Today', async () => {
  const { admin, key } = await createWebsite();
  const page = await openBoatPage(key);

  await submitEnquiry(page);
  await page.getByText('Thank you').waitFor();

  await signInToPreview(page, admin.email);
  const enquiryRow = page.getByRole('button', { name: /^Anke Visser, Prestige 420/ });
  expect(await enquiryRow.textContent()).toContain('Can I see her on Friday?');
});

it('shows markup in a description as text', async () => {
  const description = '<img src="data:," onerror="throw 1"> <b>Bold</b> &amp;';
  const { key } = await createWebsite({ description: { en: description } });

  const page = await openBoatPage(key);

  expect(await page.locator('.description').textContent()).toBe(description);
});

it('records one enquiry when it is resent after a lost response', async () => {
  const { admin, key } = await createWebsite();
  const page = await openBoatPage(key);
  await page.route('**/enquiries', route => route.fetch().then(() => route.abort()), { times: 1 });
  await submitEnquiry(page);
  await page.getByText('Your enquiry wasn’t sent').waitFor();

  await page.getByRole('button', { name: 'Send enquiry' }).click();
  await page.getByText('Thank you').waitFor();

  expect(await fetchServerRecords('boatInterest', admin)).toMatchObject([{ enquiryCount: 1 }]);
});

it('filters the grid, in the language of the page', async () => {
  const { key } = await createWebsite();
  const page = await createPage();
  await page.goto(`${DEV_SERVER_URL}/site?key=${key}&lang=de`);

  await page.getByRole('button', { name: 'Segel' }).click();

  expect(await page.getByRole('status').textContent()).toBe('Hier gibt es zurzeit keine Boote.');
});
