import type { Show, ShowInput } from '../domain/show';
import type { VisitorInput } from '../domain/showVisit';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';

export function createShow(session: Session, input: ShowInput): Promise<string> {
  return createRecord(session, 'shows', input.name, input);
}

export function updateShow(session: Session, show: Show, input: ShowInput): Promise<void> {
  return updateRecord(session, 'shows', show.name, show, input);
}

export function deleteShow(session: Session, show: Show): Promise<void> {
  return deleteRecord(session, 'shows', show.name, show.id);
}

/** The server finds or creates the contact: two offline phones would otherwise each create one. */
export function registerVisitor(
  session: Session,
  showId: string,
  { hasMarketingConsent, ...visitor }: VisitorInput,
): Promise<string> {
  const at = Date.now();
  return createRecord(session, 'showVisits', visitor.name, {
    ...visitor,
    showId,
    at,
    byUserId: session.userId,
    marketingConsentAt: hasMarketingConsent ? at : null,
  });
}
