import { screen } from '@testing-library/react-native';
import { createAdmin } from '../support/factories';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

it("shows a new boat under a new contact's matches", async () => {
  await renderApp(await createAdmin(), 'Contacts');
  await pressButton('Add contact');
  await fillField('Name', 'Marco Rossi');
  await pressButton('Motor');
  await fillField('Length from', '10');
  await fillField('Length to', '14');
  await fillField('Budget', '300,000');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Marco Rossi' });
  await pressButton('Back');

  await openTab('Boats');
  await pressButton('Add boat');
  await fillField('Make', 'Prestige');
  await pressButton('Motor');
  await openTab('Specs');
  await fillField('Length', '12');
  await openTab('Sale');
  await pressButton('Available');
  await fillField('Price', '250,000');
  await pressButton('Save');
  await pressButton(/^1 matching buyer/);
  await pressButton(/^Marco Rossi/);

  await screen.findByRole('heading', { name: 'Matches' });
  expect(await screen.findByText('Prestige')).toBeOnTheScreen();
});
