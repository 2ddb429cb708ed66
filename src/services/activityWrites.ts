import type { Activity } from '../domain/activity';
import type { Session } from './session/Session';
import type { Write } from './sync/mutation';

type ActivityFields = Pick<Activity, 'type' | 'contactId'> &
  Partial<
    Pick<Activity, 'text' | 'boatId' | 'cardId' | 'fromColumnName' | 'toColumnName' | 'quoteId'>
  >;

/** Returns the write that logs an activity of the current user at the current time. */
export function createActivityWrite(session: Session, fields: ActivityFields): Write {
  return {
    kind: 'create',
    collection: 'activities',
    id: session.sync.createId(),
    fields: { text: '', ...fields, at: Date.now(), byUserId: session.userId },
  };
}
