import type { PushContent } from '../../../src/domain/push';

/** The server side of a push vendor. */
export interface PushSender {
  /** `invalidTokens` are those that the vendor no longer knows; they are removed from the user. */
  send(tokens: string[], content: PushContent): Promise<{ invalidTokens: string[] }>;
}
