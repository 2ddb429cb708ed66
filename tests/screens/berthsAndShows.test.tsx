import { fireEvent, screen } from '@testing-library/react-native';
import {
  createActivity,
  createAdmin,
  createBoat,
  createContact,
  createRecord,
  fetchServerRecords,
} from '../support/factories';
import { createBerth, createShow } from '../support/marketplace';
import { fillField, launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

describe('berths', () => {
  it('creates a berth for rent', async () => {
    const user = await createAdmin();
    await renderApp(user, { name: 'BerthList' });

    await pressButton('Add berth');
    await fillField('Marina', 'Varazze');
    await fillField('Berth ID', 'B-12');
    await fillField('Length', '12,5');
    await fillField('Width', '4');
    await pressButton('For rent');
    await pressButton('per season');
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await fetchServerRecords('berths', user)).toMatchObject([
        {
          marina: 'Varazze',
          code: 'B-12',
          lengthM: 12.5,
          widthM: 4,
          mode: 'rent',
          rentPeriod: 'season',
        },
      ]),
    );
  });

  it('filters the list by mode', async () => {
    const user = await createAdmin();
    await createBerth(user, { marina: 'Lavagna' });
    await createBerth(user, { marina: 'Varazze', mode: 'rent', rentPeriod: 'year' });
    await renderApp(user, { name: 'BerthList' });

    await pressButton('For rent');

    expect(screen.getByText('Varazze')).toBeOnTheScreen();
    expect(screen.queryByText('Lavagna')).toBeNull();
  });

  it('lists only the boats that fit in length and beam', async () => {
    const user = await createAdmin();
    const berth = await createBerth(user, { lengthM: 14, widthM: 4.5 });
    await createBoat(user, { model: 'Exact', lengthM: 14, beamM: 4.5 });
    await createBoat(user, { model: 'Long', lengthM: 14.1, beamM: 4 });
    await createBoat(user, { model: 'Wide', lengthM: 12, beamM: 7 });

    await renderApp(user, { name: 'BerthDetail', params: { berthId: berth.id } });

    expect(await screen.findByText(/^Prestige/)).toHaveTextContent('Prestige Exact');
  });

  it('deletes a berth after confirmation', async () => {
    const user = await createAdmin();
    const berth = await createBerth(user);
    await renderApp(user, { name: 'BerthDetail', params: { berthId: berth.id } });

    await pressButton('Delete berth');
    await pressButton('Delete');

    await waitUntil(async () => expect(await fetchServerRecords('berths', user)).toEqual([]));
  });
});

describe('shows', () => {
  it('creates a show with its creator on the staff', async () => {
    const user = await createAdmin();
    await renderApp(user, { name: 'ShowList' });

    await pressButton('Add show');
    await fillField('Show name', 'Genoa');
    await fillField('Stand', 'C14');
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await fetchServerRecords('shows', user)).toMatchObject([
        { name: 'Genoa', stand: 'C14', staffIds: [user.id] },
      ]),
    );
  });

  it('lists a finished show under Past', async () => {
    const user = await createAdmin();
    await createShow(user, { startDate: '2020-09-18', endDate: '2020-09-23' });
    await renderApp(user, { name: 'ShowList' });
    await screen.findByText('No shows planned');

    await openTab('Past');

    expect(await screen.findByText('Genoa')).toBeOnTheScreen();
  });

  it('does not report "No visitors" before the visits have loaded', async () => {
    const user = await createAdmin();
    const route = { name: 'ShowDetail', params: { showId: (await createShow(user)).id } } as const;
    const device = await renderApp(user, route);
    await screen.findByText(/^No visitors yet/);
    await screen.unmountAsync();
    const keys = await device.storage.getAllKeys();
    await device.storage.removeMany(keys.filter(key => key.includes('/cache/showVisits/')));
    device.isOnline.setValue(false);

    launchApp(device, route);

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No visitors yet/)).toBeNull();
  });

  it('counts a visitor as followed up only after a later call', async () => {
    const user = await createAdmin();
    const show = await createShow(user);
    for (const callTime of [1_000, 3_000]) {
      const { id: contactId, name } = await createContact(user);
      await createRecord('showVisits', user, {
        showId: show.id,
        byUserId: user.id,
        at: 2_000,
        name,
        contactId,
      });
      await createActivity(user, { type: 'call', contactId, at: callTime });
    }

    await renderApp(user, { name: 'ShowDetail', params: { showId: show.id } });

    expect(await screen.findByLabelText('Not yet followed up: 1')).toBeOnTheScreen();
  });
});

describe('the reception desk', () => {
  async function openDesk() {
    const user = await createAdmin();
    const show = await createShow(user);
    await createContact(user, { emails: ['marco@example.com'] });
    return {
      user,
      device: await renderApp(user, { name: 'ReceptionDesk', params: { showId: show.id } }),
    };
  }

  it('lists a visitor at once and clears the form, offline', async () => {
    const { device } = await openDesk();
    device.isOnline.setValue(false);

    await fillField('Name', 'Lena Brandt');
    await fillField('Email', 'lena@example.com');
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Save visitor');
    await screen.findByText('Saved: Lena Brandt');

    expect(screen.getByText('Lena Brandt')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('stores no consent unless the box is ticked', async () => {
    const { user } = await openDesk();

    await fillField('Name', 'Lena Brandt');
    await fillField('Phone', '+49 171 3920011');
    await pressButton('Save visitor');

    await waitUntil(async () =>
      expect(await fetchServerRecords('showVisits', user)).toMatchObject([
        { marketingConsentAt: null },
      ]),
    );
  });

  it('asks for a phone or an email', async () => {
    await openDesk();

    await fillField('Name', 'Lena Brandt');
    await pressButton('Save visitor');

    expect(await screen.findByText('Enter a phone number or an email.')).toBeOnTheScreen();
  });

  it('recognises a returning visitor by email', async () => {
    await openDesk();

    await fillField('Email', 'MARCO@example.com');

    expect(await screen.findByText('Returning visitor: Marco Rossi')).toBeOnTheScreen();
  });

  it('fills the form from a contact suggested by name', async () => {
    await openDesk();

    await fillField('Name', 'ross');
    await pressButton(/^Marco Rossi/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('marco@example.com');
  });
});
