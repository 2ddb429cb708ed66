import { renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { AdaptersContext } from '../../src/context/AdaptersContext';
import { SessionContext, SessionManagerContext } from '../../src/context/SessionContext';
import { usePushRegistration } from '../../src/hooks/usePushRegistration';
import { unavailablePushService } from '../../src/services/device/unavailablePushService';
import { requestPushRegistration } from '../../src/services/pushTokens';
import { createChat, fetchPushTokens, sendAs } from '../support/chat';
import { createDevice } from '../support/devices';
import { createAdmin, createContact, type TestUser } from '../support/factories';
import { pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const PUSH = { title: 'Luca Ferri', body: 'test', data: {}, isOpened: false };

function waitForPushToken(user: TestUser) {
  return waitUntil(async () => expect(await fetchPushTokens(user)).toHaveLength(1));
}

/** Runs the registration with no screens, so that the test can sign out directly. */
async function registerDevice() {
  const user = await createAdmin();
  const device = createDevice();
  const session = await device.signIn(user);
  renderHook(usePushRegistration, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AdaptersContext value={device.adapters}>
        <SessionManagerContext value={device.sessionManager}>
          <SessionContext value={session}>{children}</SessionContext>
        </SessionManagerContext>
      </AdaptersContext>
    ),
  });
  await waitForPushToken(user);
  return { user, device };
}

afterEach(() => {
  AppState.currentState = 'active';
});

it('pushes a group message to a phone in the background, and opens the thread from the push', async () => {
  const { user, colleague, conversationId } = await createChat();
  const { pushService } = await renderApp(user);
  await waitForPushToken(user);
  AppState.currentState = 'background';
  const expectedPush = { title: 'Azimut sale', body: 'Luca Ferri: test', data: { conversationId } };

  await sendAs(colleague, conversationId, { text: 'test' });
  await waitUntil(() => expect(pushService.receivedMessages).toMatchObject([expectedPush]));
  AppState.currentState = 'active';
  pushService.emitMessage({ ...expectedPush, isOpened: true });

  expect(await screen.findByText('test')).toBeOnTheScreen();
});

it('opens the contact that a push names', async () => {
  const user = await createAdmin();
  const contact = await createContact(user);
  const { pushService } = await renderApp(user, 'Chats');
  await waitForPushToken(user);

  pushService.emitMessage({ ...PUSH, data: { contactId: contact.id }, isOpened: true });

  expect(await screen.findByText('Marco Rossi')).toBeOnTheScreen();
});

it('hides an open sheet when a push opens another screen', async () => {
  const user = await createAdmin();
  const contact = await createContact(user);
  const { pushService } = await renderApp(user, { name: 'Settings' });
  await waitForPushToken(user);
  await pressButton(/^Language/);
  await screen.findByText('Deutsch');

  pushService.emitMessage({ ...PUSH, data: { contactId: contact.id }, isOpened: true });

  await waitUntil(() => expect(screen.queryByText('Deutsch')).not.toBeOnTheScreen());
});

it('announces a push that arrives while the app is open', async () => {
  const user = await createAdmin();
  const { pushService } = await renderApp(user);
  await waitForPushToken(user);

  pushService.emitMessage(PUSH);

  expect(await screen.findByText('Luca Ferri · test')).toBeOnTheScreen();
});

it('removes the token at sign-out', async () => {
  const { user, device } = await registerDevice();

  await device.sessionManager.signOut();

  expect(await fetchPushTokens(user)).toEqual([]);
});

it.each([null, 'expired'] as const)(
  'shows no push after an offline sign-out with reason %s',
  async reason => {
    const { device } = await registerDevice();
    device.isOnline.setValue(false);

    await device.sessionManager.signOut(reason);
    device.pushService.emitMessage(PUSH);

    expect(device.pushService.receivedMessages).toEqual([]);
  },
);

it('reports a refused permission as denied', async () => {
  const { pushService } = createDevice();
  pushService.isPermissionGranted = false;

  expect(await requestPushRegistration(pushService)).toEqual({ permission: 'denied', token: null });
});

it('reports a build with no push vendor as unavailable', async () => {
  expect(await requestPushRegistration(unavailablePushService)).toEqual({
    permission: 'unavailable',
    token: null,
  });
});
