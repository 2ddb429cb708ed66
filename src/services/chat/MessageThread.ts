import { onSnapshot, orderBy, query, startAt, type DocumentSnapshot } from 'firebase/firestore';
import { z } from 'zod';
import { messageSchema, type Message } from '../../domain/message';
import { logError } from '../errors';
import { ObservableValue } from '../ObservableValue';
import { parseDocuments } from '../parseDocuments';
import type { Session } from '../session/Session';
import { readChatValue, writeChatValue } from './chatStorage';
import { fetchInitialMessages, fetchMessagePage, MESSAGE_PAGE_SIZE } from './messagePages';
import { getMessageCollection, markMessagesRead } from './messages';

export const RECONNECT_DELAY_MS = 3_000;

export interface ThreadState {
  /** Consecutive messages, oldest first. Null until the first page or its stored copy has loaded. */
  messages: readonly Message[] | null;
  hasOlder: boolean;
  hasNewer: boolean;
  /** `live` once a listener follows the newest message; `reconnecting` after a failure. */
  connection: 'idle' | 'live' | 'reconnecting';
}

/** A range of one conversation's messages that grows in both directions. */
export class MessageThread {
  readonly state = new ObservableValue<ThreadState>({
    messages: null,
    hasOlder: false,
    hasNewer: false,
    connection: 'idle',
  });
  private documents: DocumentSnapshot[] | null = null;
  private readonly messagesByDocument = new WeakMap<DocumentSnapshot, Message[]>();
  private readonly markedMessageIds = new Set<string>();
  private readonly requestedDirections = new Set<'older' | 'newer'>();
  private isStarted = false;
  private isFetching = false;
  private unsubscribe: (() => void) | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: Session,
    private readonly conversationId: string,
    private readonly anchorMessageId?: string,
  ) {}

  /** Shows the newest page as it was last seen, until the server answers. */
  async restore(): Promise<void> {
    if (this.anchorMessageId) return;
    const messages = await readChatValue(
      this.session,
      `messages/${this.conversationId}`,
      z.array(messageSchema),
    );
    if (!this.documents) this.updateState({ messages });
  }

  start(): void {
    this.isStarted = true;
    void this.synchronize();
  }

  stop(): void {
    this.isStarted = false;
    this.disconnect('idle');
  }

  requestPage(direction: 'older' | 'newer'): void {
    const { hasOlder, hasNewer } = this.state.getValue();
    if (!(direction === 'older' ? hasOlder : hasNewer)) return;
    this.requestedDirections.add(direction);
    void this.synchronize();
  }

  /** Marks the newest page. The server counts every earlier message as read too. */
  markAsRead(): void {
    const { userId } = this.session;
    const { messages, connection } = this.state.getValue();
    if (!messages || connection !== 'live') return;
    const messageIds = messages
      .slice(-MESSAGE_PAGE_SIZE)
      .filter(({ senderId, readBy }) => senderId !== userId && !readBy.includes(userId))
      .map(({ id }) => id)
      // A refused write is rolled back in a new snapshot, which must not repeat it.
      .filter(id => !this.markedMessageIds.has(id));
    if (messageIds.length === 0) return;
    messageIds.forEach(id => this.markedMessageIds.add(id));
    markMessagesRead(this.session, this.conversationId, messageIds).catch(error =>
      logError(`Marking conversation ${this.conversationId} as read`, error),
    );
  }

  private async synchronize(): Promise<void> {
    if (!this.isStarted || this.isFetching) return;
    this.isFetching = true;
    try {
      await this.fetchMissingPages();
      if (this.state.getValue().hasNewer) this.updateState({ connection: 'idle' });
      else if (this.isStarted) this.unsubscribe ??= this.subscribeToNewestMessages();
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.isFetching = false;
  }

  private async fetchMissingPages(): Promise<void> {
    const { session, conversationId, anchorMessageId } = this;
    if (!this.documents) {
      const { documents, ...bounds } = await fetchInitialMessages(
        session,
        conversationId,
        anchorMessageId,
      );
      this.setDocuments(documents, bounds);
    }
    for (const direction of this.requestedDirections) {
      const cursor = this.documents?.at(direction === 'older' ? 0 : -1);
      const { documents, hasMore } = await fetchMessagePage(
        session,
        conversationId,
        direction,
        cursor,
      );
      const loaded = this.documents ?? [];
      this.requestedDirections.delete(direction);
      if (direction === 'older')
        this.setDocuments([...documents, ...loaded], { hasOlder: hasMore });
      else this.setDocuments([...loaded, ...documents], { hasNewer: hasMore });
    }
  }

  /** Follows the newest loaded page and everything after it. With no limit, it leaves no gap. */
  private subscribeToNewestMessages(): () => void {
    const [cursor] = this.documents?.slice(-MESSAGE_PAGE_SIZE) ?? [];
    let hasServerSnapshot = false;
    return onSnapshot(
      query(
        getMessageCollection(this.session, this.conversationId),
        orderBy('sentAt'),
        ...(cursor?.get('sentAt') ? [startAt(cursor)] : []),
      ),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        hasServerSnapshot ||= !metadata.fromCache;
        if (!hasServerSnapshot) return;
        const loaded = this.documents ?? [];
        const cursorIndex = Math.max(
          0,
          loaded.findIndex(({ id }) => id === cursor?.id),
        );
        this.setDocuments([...loaded.slice(0, cursorIndex), ...docs], {
          connection: metadata.fromCache ? 'reconnecting' : 'live',
        });
        if (!metadata.hasPendingWrites) this.storeNewestPage();
      },
      error => this.scheduleRetry(error),
    );
  }

  private storeNewestPage(): void {
    const messages = this.state.getValue().messages?.slice(-MESSAGE_PAGE_SIZE);
    writeChatValue(this.session, `messages/${this.conversationId}`, messages);
  }

  private scheduleRetry(error: unknown): void {
    if (!this.isStarted) return;
    logError(`Loading conversation ${this.conversationId}`, error);
    this.disconnect('reconnecting');
    this.retryTimer = setTimeout(() => void this.synchronize(), RECONNECT_DELAY_MS);
  }

  private disconnect(connection: 'idle' | 'reconnecting'): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.updateState({ connection });
  }

  private setDocuments(documents: DocumentSnapshot[], changes: Partial<ThreadState>): void {
    this.documents = documents;
    const messages = documents.flatMap(document => {
      const parsed =
        this.messagesByDocument.get(document) ?? parseDocuments(messageSchema, [document]);
      this.messagesByDocument.set(document, parsed);
      return parsed;
    });
    this.updateState({ ...changes, messages });
  }

  private updateState(changes: Partial<ThreadState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
