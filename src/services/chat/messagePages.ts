import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type { Session } from '../session/Session';
import { getMessageCollection } from './messages';

export const MESSAGE_PAGE_SIZE = 30;

/** Fetches the page next to `cursor`, or the newest page without one. Documents are oldest first. */
export async function fetchMessagePage(
  session: Session,
  conversationId: string,
  direction: 'older' | 'newer',
  cursor?: DocumentSnapshot,
) {
  const { docs } = await getDocsFromServer(
    query(
      getMessageCollection(session, conversationId),
      orderBy('sentAt', direction === 'older' ? 'desc' : 'asc'),
      ...(cursor ? [startAfter(cursor)] : []),
      limit(MESSAGE_PAGE_SIZE),
    ),
  );
  // A message that is still being sent has no `sentAt`, so it cannot serve as a cursor.
  const documents = docs.filter(document => document.get('sentAt') !== null);
  return {
    documents: direction === 'older' ? documents.reverse() : documents,
    hasMore: docs.length === MESSAGE_PAGE_SIZE,
  };
}

/** Fetches a page on each side of `anchorMessageId`, or the newest page if there is no anchor. */
export async function fetchInitialMessages(
  session: Session,
  conversationId: string,
  anchorMessageId?: string,
) {
  const anchor = anchorMessageId
    ? await getDocFromServer(doc(getMessageCollection(session, conversationId), anchorMessageId))
    : null;
  if (!anchor?.exists()) {
    const { documents, hasMore } = await fetchMessagePage(session, conversationId, 'older');
    return { documents, hasOlder: hasMore, hasNewer: false };
  }
  const [olderPage, newerPage] = await Promise.all([
    fetchMessagePage(session, conversationId, 'older', anchor),
    fetchMessagePage(session, conversationId, 'newer', anchor),
  ]);
  return {
    documents: [...olderPage.documents, anchor, ...newerPage.documents],
    hasOlder: olderPage.hasMore,
    hasNewer: newerPage.hasMore,
  };
}
