import { messageSchema } from '../../domain/message';
import { createMessageRows } from './createMessageRows';

function buildMessage(id: string, localTime: string) {
  return messageSchema.parse({ id, senderId: 'luca', sentAt: new Date(localTime).getTime() });
}

it('starts a day at local midnight', () => {
  const messages = [
    buildMessage('a', '2026-05-01T23:58'),
    buildMessage('b', '2026-05-01T23:59'),
    buildMessage('c', '2026-05-02T00:00'),
  ];

  expect(createMessageRows(messages, [], 'luca').map(row => row.isFirstOfDay)).toEqual([
    true,
    false,
    true,
  ]);
});

it('gives one row to a message that is in both the thread and the outbox', () => {
  const entry = {
    id: 'a',
    conversationId: 'c',
    text: '',
    file: null,
    createdAt: 0,
    status: 'sending',
  } as const;

  const rows = createMessageRows([buildMessage('a', '2026-05-01T10:00')], [entry], 'luca');

  expect(rows).toMatchObject([{ outboxEntry: { status: 'sending' } }]);
});
