import { getBerthTitle, type Berth, type BerthInput } from '../domain/berth';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';

export function createBerth(session: Session, input: BerthInput): Promise<string> {
  return createRecord(session, 'berths', getBerthTitle(input), {
    ...input,
    listerUserId: session.userId,
    sharedToMarketplace: false,
  });
}

export function updateBerth(session: Session, berth: Berth, fields: Partial<Berth>): Promise<void> {
  return updateRecord(session, 'berths', getBerthTitle(berth), berth, fields);
}

export function deleteBerth(session: Session, berth: Berth): Promise<void> {
  return deleteRecord(session, 'berths', getBerthTitle(berth), berth.id);
}
