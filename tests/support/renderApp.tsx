import { fireEvent, render, screen } from '@testing-library/react-native';
import { createNavigationState, type InitialRoute } from '../../dev/createNavigationState';
import { App } from '../../src/App';
import { registerCleanup } from './cleanup';
import { createDevice } from './devices';
import type { TestUser } from './factories';
import type { TestDevice } from './TestDevice';

/** Starts the app on `device` with whatever its storage holds. Call `screen.unmount()` to quit it. */
export function launchApp(device: TestDevice, route: InitialRoute = 'Today'): void {
  const { unmountAsync } = render(
    <App
      backend={device.backend}
      adapters={device.adapters}
      initialNavigationState={createNavigationState(route)}
    />,
  );
  registerCleanup(unmountAsync);
}

/** Starts the app at `route` on a phone where `user` is signed in and has synced once. */
export async function renderApp(
  user: TestUser,
  route?: InitialRoute,
  device = createDevice(),
): Promise<TestDevice> {
  await device.signIn(user);
  await device.sessionManager.dispose();
  launchApp(device, route);
  return device;
}

/** Waits for an enabled button and presses it. A ListRow's name is `title, subtitle`. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
