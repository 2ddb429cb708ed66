import { z } from 'zod';
import type { LocalFile } from '../device/LocalFile';
import type { MediaStore } from '../device/MediaStore';
import { logError } from '../errors';
import { ObservableValue } from '../ObservableValue';
import type { Session } from '../session/Session';
import { readChatValue, writeChatValue } from './chatStorage';
import { sendMessage, uploadAttachment } from './messages';

const outboxEntrySchema = z.object({
  /** Becomes the message's id. */
  id: z.string(),
  conversationId: z.string(),
  text: z.string(),
  file: z
    .object({ uri: z.string(), name: z.string(), contentType: z.string(), sizeBytes: z.number() })
    .nullable(),
  createdAt: z.number(),
  status: z.enum(['sending', 'failed']),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** Holds each message until the server has it, so a failure or a restart loses nothing. */
export class Outbox {
  readonly entries = new ObservableValue<readonly OutboxEntry[]>([]);

  constructor(
    private readonly session: Session,
    private readonly mediaStore: MediaStore,
  ) {}

  /** An interrupted message may be out of date by now, so the user decides whether to retry. */
  async restore(): Promise<void> {
    const storedEntries = await readChatValue(this.session, 'outbox', z.array(outboxEntrySchema));
    storedEntries?.forEach(entry => this.saveEntry({ ...entry, status: 'failed' }));
  }

  addMessage(conversationId: string, text: string, file: LocalFile | null): void {
    const id = this.session.sync.createId();
    void this.sendEntry({
      id,
      conversationId,
      text,
      file,
      createdAt: Date.now(),
      status: 'sending',
    });
  }

  async sendEntry(entry: OutboxEntry): Promise<void> {
    const { id, conversationId, text, file } = entry;
    this.saveEntry({ ...entry, status: 'sending' });
    try {
      const attachment = file && (await uploadAttachment(this.session, this.mediaStore, file));
      await sendMessage(this.session, conversationId, { id, text, attachment });
      this.removeEntry(id);
    } catch (error) {
      logError(`Sending message ${id}`, error);
      this.saveEntry({ ...entry, status: 'failed' });
    }
  }

  removeEntry(id: string): void {
    this.setEntries(this.entries.getValue().filter(entry => entry.id !== id));
  }

  private saveEntry(entry: OutboxEntry): void {
    const otherEntries = this.entries.getValue().filter(({ id }) => id !== entry.id);
    this.setEntries([...otherEntries, entry].sort((a, b) => a.createdAt - b.createdAt));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries.setValue(entries);
    writeChatValue(this.session, 'outbox', entries);
  }
}
