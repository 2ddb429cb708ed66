import type { Berth } from '../../src/domain/berth';
import type { Show } from '../../src/domain/show';
import { createRecord, type TestUser } from './factories';

export function createBerth(lister: TestUser, overrides: Partial<Berth> = {}) {
  return createRecord('berths', lister, {
    marina: 'Lavagna',
    code: 'F-24',
    lengthM: 14,
    widthM: 4.5,
    mode: 'sale',
    priceEur: 95_000,
    sharedToMarketplace: false,
    listerUserId: lister.id,
    ...overrides,
  });
}

export function createShow(user: TestUser, overrides: Partial<Show> = {}) {
  return createRecord('shows', user, {
    name: 'Genoa',
    venue: '',
    stand: '',
    startDate: '2099-09-18',
    endDate: '2099-09-23',
    staffIds: [],
    ...overrides,
  });
}
