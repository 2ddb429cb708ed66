import { fireEvent, screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/adminFirestore';
import { writeMessages } from '../../dev/writeMessages';
import {
  buildMessages,
  createChat,
  createNumberedTexts,
  fetchMessages,
  sendAs,
  writeHistory,
} from '../support/chat';
import { createDevice } from '../support/devices';
import { fillField, launchApp, pressButton, renderApp } from '../support/renderApp';
import type { TestDevice } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

/** Opens a thread with one received message, and waits for the read marker that shows it is live. */
async function openThread() {
  const chat = await createChat();
  const { user, colleague, conversationId } = chat;
  await writeHistory(conversationId, colleague, ['Good morning']);
  const route = { name: 'Conversation', params: { conversationId } } as const;
  const device = await renderApp(user, route);
  await waitUntil(async () =>
    expect(await fetchMessages(conversationId)).toMatchObject([{ readBy: [user.id] }]),
  );
  return { ...chat, device, route };
}

async function attachPdf(device: TestDevice, sizeBytes = 4) {
  const file = device.fileStore.addFile('Offer.pdf', 'application/pdf', Buffer.from('%PDF'));
  device.pickedDocument = { ...file, sizeBytes };
  await pressButton('Attach');
  await pressButton('PDF document');
}

describe('receiving', () => {
  it('shows a new message with its sender', async () => {
    const { colleague, conversationId } = await openThread();

    await sendAs(colleague, conversationId, { text: 'On my way' });

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
    expect(screen.getAllByText('Luca Ferri')).not.toHaveLength(0);
  });

  it('counts 1 after reading 111 unread messages and receiving another, with notifications denied', async () => {
    const { user, colleague, conversationId } = await createChat();
    const device = createDevice();
    device.pushService.isPermissionGranted = false;
    await renderApp(user, 'Chats', device);
    await screen.findByText('Azimut sale');
    await writeMessages(conversationId, buildMessages(colleague, createNumberedTexts(111)));
    await pressButton(/111 unread messages/);
    await waitUntil(async () =>
      expect((await fetchMessages(conversationId)).at(-1)).toMatchObject({ readBy: [user.id] }),
    );
    await pressButton('Back');

    await sendAs(colleague, conversationId, { text: 'One more' });

    expect(
      await screen.findByRole('button', { name: /, 1 unread message, Luca: One more/ }),
    ).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Chats, 1' })).toBeOnTheScreen();
  });

  it('replaces the thread when the user is removed from the group', async () => {
    const { colleague, conversationId } = await openThread();

    await adminFirestore
      .doc(`conversations/${conversationId}`)
      .update({ memberIds: [colleague.id] });

    expect(await screen.findByText('You’re no longer a member of this chat.')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('marks a message as sent, then as read', async () => {
    const { colleague, conversationId } = await openThread();
    await fillField('Message', 'See you at 10');
    await pressButton('Send');
    await screen.findByLabelText('Sent');

    const { docs } = await adminFirestore
      .collection(`conversations/${conversationId}/messages`)
      .where('text', '==', 'See you at 10')
      .get();
    await docs[0]?.ref.update({ readBy: FieldValue.arrayUnion(colleague.id) });

    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('refuses more than 4,000 characters', async () => {
    await openThread();

    await fillField('Message', 'a'.repeat(4_001));

    expect(
      await screen.findByText('This message is too long: 4,001 of 4,000 characters.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('refuses a file over 20 MB', async () => {
    const { device } = await openThread();

    await attachPdf(device, 20_971_521);

    expect(
      await screen.findByText('This file is too large. The limit is 20 MB.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Offer.pdf')).toBeNull();
  });

  it('sends a failed message once on retry', async () => {
    const { device, conversationId } = await openThread();
    jest.spyOn(device.adapters.mediaStore, 'upload').mockRejectedValueOnce(new Error('timeout'));
    await attachPdf(device);
    await pressButton('Send');

    await pressButton('Retry');

    await screen.findByLabelText('Sent');
    expect(await fetchMessages(conversationId)).toMatchObject([
      { text: 'Good morning' },
      { attachment: { type: 'pdf', name: 'Offer.pdf' } },
    ]);
  });

  it('keeps a failed message across a restart', async () => {
    const { device, route } = await openThread();
    jest.spyOn(device.adapters.mediaStore, 'upload').mockRejectedValueOnce(new Error('timeout'));
    await attachPdf(device);
    await pressButton('Send');
    await screen.findByText('Not sent');

    await screen.unmountAsync();
    launchApp(device, route);

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  it('opens an image full screen', async () => {
    const { colleague, conversationId } = await openThread();
    await sendAs(colleague, conversationId, {
      attachment: { url: 'https://media.example/a.jpg', type: 'image' },
    });

    await pressButton('Photo');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('opens a PDF in the viewer, which can retry after an error', async () => {
    const { colleague, conversationId } = await openThread();
    await sendAs(colleague, conversationId, {
      attachment: { url: 'https://media.example/a.pdf', type: 'pdf' },
    });
    await pressButton('PDF document');

    fireEvent(await screen.findByTestId('pdf-view'), 'error');
    await pressButton('Retry');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('uri', 'https://media.example/a.pdf');
  });
});

describe('offline', () => {
  it('disables sending and gives the reason', async () => {
    const { device } = await openThread();
    await fillField('Message', 'Call me');

    device.isOnline.setValue(false);

    expect(
      await screen.findByText('You can’t send while offline. Your draft is kept.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows the draft and the latest messages after a restart', async () => {
    const { device, route } = await openThread();
    device.isOnline.setValue(false);
    await fillField('Message', 'Call me');

    await screen.unmountAsync();
    launchApp(device, route);

    expect(await screen.findByDisplayValue('Call me')).toBeOnTheScreen();
    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  });
});
