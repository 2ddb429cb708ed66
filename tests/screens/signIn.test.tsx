import { screen } from '@testing-library/react-native';
import { adminFirestore } from '../../dev/adminFirestore';
import { TEST_PASSWORD } from '../../dev/seed/accounts';
import { addUpdatedAt } from '../../functions/src/shared/records';
import { createDevice } from '../support/devices';
import { createAdmin, createContact } from '../support/factories';
import { fillField, launchApp, pressButton, renderApp } from '../support/renderApp';

async function submitCredentials(email: string, password = TEST_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('opens Today after a successful sign-in', async () => {
  const user = await createAdmin();
  launchApp(createDevice());

  await submitCredentials(` ${user.email.toUpperCase()} `);

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

it('shows "Account not active" to an inactive user and loads no data', async () => {
  const user = await createAdmin({ active: false });
  await createContact(user);
  const device = createDevice();
  launchApp(device);

  await submitCredentials(user.email);

  expect(await screen.findByText('Account not active')).toBeOnTheScreen();
  expect(device.storage.entries.size).toBe(0);
  expect(device.backend.auth.currentUser).toBeNull();
});

it('reports a wrong password and keeps the typed email', async () => {
  const user = await createAdmin();
  launchApp(createDevice());

  await submitCredentials(user.email, 'wrong-password');

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

it('refuses to sign in offline', async () => {
  const device = createDevice();
  device.isOnline.setValue(false);
  launchApp(device);

  await submitCredentials('giulia@example.com');

  expect(await screen.findByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
});

it('stays signed in after an offline restart', async () => {
  const device = await renderApp(await createAdmin());
  await screen.findByRole('tab', { name: 'Today' });
  screen.unmount();
  device.isOnline.setValue(false);

  launchApp(device);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('signs out and clears the data of a user who is deactivated while the app is open', async () => {
  const user = await createAdmin();
  await createContact(user);
  const device = await renderApp(user);
  await screen.findByRole('tab', { name: 'Today' });

  await adminFirestore.doc(`users/${user.id}`).update(addUpdatedAt({ active: false }));

  expect(await screen.findByText('Account not active')).toBeOnTheScreen();
  expect(device.storage.entries.size).toBe(0);
});
