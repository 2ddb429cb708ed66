import type { FileChooser, Page } from 'playwright-core';

/** Presses each button in turn. The last match is the one on the topmost screen or sheet. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).last().click();
}

export function typeQuery(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').last().fill(query);
}

export function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

/** Presses the button that opens the file picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}
