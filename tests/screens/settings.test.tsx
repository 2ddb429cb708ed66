import { fireEvent, screen } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { TEST_PASSWORD } from '../../dev/seed/accounts';
import { writeChatValue } from '../../src/services/chat/chatStorage';
import { createChat } from '../support/chat';
import { createDevice } from '../support/devices';
import {
  createAdmin,
  createContact,
  createMember,
  fetchServerDocument,
  fetchServerRecords,
} from '../support/factories';
import { fillField, launchApp, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const SETTINGS_ROUTE = { name: 'Settings' } as const;

describe('preferences', () => {
  it('applies a language at once, offline too', async () => {
    const device = await renderApp(await createAdmin(), SETTINGS_ROUTE);
    device.isOnline.setValue(false);

    await pressButton('Language, English');
    await pressButton('Deutsch');

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('keeps the appearance after a restart', async () => {
    const device = await renderApp(await createAdmin(), SETTINGS_ROUTE);
    await pressButton(/^Appearance/);
    await pressButton('Dark');
    await screen.findByRole('button', { name: 'Appearance, Dark' });

    screen.unmount();
    launchApp(device, SETTINGS_ROUTE);

    expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
  });

  it('stores that notifications are off', async () => {
    const user = await createAdmin();
    await renderApp(user, SETTINGS_ROUTE);

    fireEvent.press(await screen.findByRole('switch', { name: 'Notifications' }));

    await waitUntil(async () =>
      expect(await fetchServerDocument(`users/${user.id}`)).toMatchObject({
        notificationsEnabled: false,
      }),
    );
  });

  it('links to the system settings when notifications are denied', async () => {
    const device = createDevice();
    device.pushService.isPermissionGranted = false;
    await renderApp(await createAdmin(), SETTINGS_ROUTE, device);

    await pressButton('Open settings');

    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  it('shows no administration to a member', async () => {
    await renderApp(await createMember(await createAdmin()), SETTINGS_ROUTE);

    await screen.findByText('Preferences');

    expect(screen.queryByText('Administration')).toBeNull();
  });
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string) {
    const user = await createAdmin();
    await renderApp(user, { name: 'PasswordEditor' });
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await pressButton('Save');
    return user;
  }

  it('makes the new password valid', async () => {
    const user = await submitPasswords(TEST_PASSWORD);
    await screen.findByText('Password changed');

    const credential = await signInWithEmailAndPassword(
      createDevice().backend.auth,
      user.email,
      'a new password',
    );

    expect(credential.user.uid).toBe(user.id);
  });

  it('reports a wrong current password beside its field', async () => {
    await submitPasswords('wrong password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

describe('with an unsent edit', () => {
  async function renameUserOffline() {
    const device = await renderApp(await createAdmin(), SETTINGS_ROUTE);
    device.isOnline.setValue(false);
    await pressButton(/^Giulia Conti/);
    await fillField('Your name', 'Giulia Rossi');
    await pressButton('Save');
  }

  it('undoes the edit on Discard', async () => {
    await renameUserOffline();

    await pressButton('Pending changes');
    await pressButton('Discard the change to Giulia Conti');
    await pressButton('Discard');
    await screen.findByText('Everything is synced');
    await pressButton('Back');

    expect(await screen.findByText('Giulia Conti')).toBeOnTheScreen();
  });

  it('warns before signing out', async () => {
    await renameUserOffline();

    await pressButton('Sign out');

    expect(
      await screen.findByText('1 change hasn’t been sent yet and will be lost.'),
    ).toBeOnTheScreen();
  });
});

it('warns of an unsent chat message before signing out', async () => {
  const { user, conversationId } = await createChat();
  const device = createDevice();
  const entry = {
    id: 'message',
    conversationId,
    text: 'Call me',
    file: null,
    createdAt: 0,
    status: 'failed',
  };
  writeChatValue(await device.signIn(user), 'outbox', [entry]);
  await device.sessionManager.dispose();
  launchApp(device, SETTINGS_ROUTE);

  await pressButton('Sign out');

  expect(
    await screen.findByText('1 change hasn’t been sent yet and will be lost.'),
  ).toBeOnTheScreen();
});

it('returns to sign-in with empty storage after sign-out', async () => {
  const device = await renderApp(await createAdmin(), SETTINGS_ROUTE);

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect([...device.storage.entries.keys()]).toEqual([]);
});

describe('company details', () => {
  it('saves a new company name', async () => {
    const user = await createAdmin();
    await renderApp(user, { name: 'CompanyEditor' });

    await fillField('Company name', 'Riviera Yachts');
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await fetchServerRecords('workgroups', user)).toMatchObject([
        { name: 'Riviera Yachts' },
      ]),
    );
  });

  it('uploads a logo', async () => {
    const user = await createAdmin();
    const device = await renderApp(user, { name: 'CompanyEditor' });
    device.photoPickerResult = {
      status: 'picked',
      files: [device.fileStore.addFile('logo.png', 'image/png', Buffer.from('logo bytes'))],
    };

    await pressButton('Choose logo');
    await screen.findByRole('button', { name: 'Remove logo' });

    const [workgroup] = await fetchServerRecords('workgroups', user);
    expect(await (await fetch(String(workgroup?.logoUrl))).text()).toBe('logo bytes');
  });
});

describe('members', () => {
  async function openMember() {
    const admin = await createAdmin();
    const member = await createMember(admin);
    await createContact(member);
    await renderApp(admin, { name: 'MemberList' });
    await pressButton(/^Luca Ferri/);
  }

  it('promotes a member', async () => {
    await openMember();

    fireEvent.press(await screen.findByRole('switch', { name: 'Admin' }));

    expect(await screen.findByRole('switch', { name: 'Admin', checked: true })).toBeOnTheScreen();
  });

  it('suspends a member after confirmation', async () => {
    await openMember();

    await pressButton('Suspend access');
    await pressButton('Suspend');

    expect(await screen.findByRole('button', { name: 'Restore access' })).toBeOnTheScreen();
  });

  it("reassigns a member's records", async () => {
    await openMember();

    await pressButton(/^Reassign everything/);
    await pressButton(/^Giulia Conti/);
    await pressButton('Reassign');

    expect(await screen.findByText('1 record reassigned')).toBeOnTheScreen();
  });
});
