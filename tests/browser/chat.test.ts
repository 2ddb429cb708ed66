import type { Page } from 'playwright-core';
import { adminFirestore } from '../../dev/adminFirestore';
import { simulateBackendFault } from '../../dev/screenshots/simulateBackendFault';
import { openPreview } from '../support/browser';
import { createChat, createNumberedTexts, sendAs, writeHistory } from '../support/chat';
import { waitUntil } from '../support/waitUntil';

let chat: Awaited<ReturnType<typeof createChat>>;

// The tests share one history, because each written message runs a trigger.
beforeAll(async () => {
  chat = await createChat();
  const texts = createNumberedTexts(500).fill('The hull survey is booked', 2, 3);
  await writeHistory(chat.conversationId, chat.colleague, texts);
});

async function isInView(page: Page, text: string): Promise<boolean> {
  const list = page.getByTestId('message-list');
  const listBox = await list.boundingBox();
  const [box] = await list
    .getByText(text, { exact: true })
    .evaluateAll(elements =>
      elements
        .map(element => element.getBoundingClientRect())
        .map(({ top, bottom }) => ({ top, bottom })),
    );
  return !!box && !!listBox && box.top >= listBox.y && box.bottom <= listBox.y + listBox.height;
}

function waitUntilInView(page: Page, text: string, scrollDeltaY = 0) {
  return waitUntil(async () => {
    const isVisible = await isInView(page, text);
    if (!isVisible && scrollDeltaY !== 0) {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, scrollDeltaY);
    }
    expect(isVisible).toBe(true);
  });
}

function openThread(messageId?: string) {
  return openPreview(chat.user, {
    name: 'Conversation',
    params: { conversationId: chat.conversationId, messageId },
  });
}

it('opens a search result that is the third of 500 messages, and keeps it in view', async () => {
  const page = await openPreview(chat.user, 'Chats');
  await page.getByRole('searchbox').fill('survey');

  await page.getByRole('button', { name: /The hull survey is booked/ }).click();
  await waitUntilInView(page, 'The hull survey is booked');
  await sendAs(chat.colleague, chat.conversationId, { text: 'A newer message' });
  // The new name in the header shows that the screen has rendered again since the message.
  await adminFirestore
    .doc(`conversations/${chat.conversationId}`)
    .update({ name: 'Azimut sale 2' });
  await page.getByRole('heading', { name: 'Azimut sale 2' }).waitFor();

  expect(await isInView(page, 'The hull survey is booked')).toBe(true);
  expect(await page.getByTestId('highlighted-message').innerText()).toContain('hull survey');
});

it('loads older pages when scrolling up from the newest message', async () => {
  const page = await openThread();
  await waitUntilInView(page, 'Update 499');

  await waitUntilInView(page, 'Update 420', -300);
});

it('keeps the newest message in view when a keyboard shortens the screen', async () => {
  const page = await openThread();
  await waitUntilInView(page, 'Update 499');

  await page.setViewportSize({ width: 390, height: 480 });

  await waitUntilInView(page, 'Update 499');
});

it('loads newer pages when scrolling down from a search result', async () => {
  const page = await openThread('message-250');
  await waitUntilInView(page, 'Update 250');

  await waitUntilInView(page, 'Update 320', 300);
});

it('shows a message that is sent from a search result at the end of the thread', async () => {
  const page = await openThread('message-250');
  await waitUntilInView(page, 'Update 250');

  await page.getByRole('textbox', { name: 'Message' }).fill('Thanks');
  await page.getByRole('button', { name: 'Send' }).click();

  await waitUntilInView(page, 'Update 499');
  await waitUntilInView(page, 'Thanks');
});

it('shows Reconnecting after a backend error, and recovers by itself', async () => {
  const page = await openPreview(chat.user, 'Chats');
  const row = page.getByRole('button', { name: /^Azimut sale/ });
  await row.waitFor();
  await simulateBackendFault(page, 'error');

  await row.click();
  await page.getByRole('alert').getByText('Reconnecting').waitFor();
  await page.unrouteAll({ behavior: 'wait' });

  await waitUntilInView(page, 'Update 499');
  await page.getByText('Reconnecting').waitFor({ state: 'detached' });
});
