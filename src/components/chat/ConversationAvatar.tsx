import type { Conversation } from '../../domain/conversation';
import { Avatar, IconAvatar } from '../ui';

interface ConversationAvatarProps {
  kind: Conversation['kind'];
  title: string;
  size?: number;
}

export function ConversationAvatar({ kind, title, size }: ConversationAvatarProps) {
  return kind === 'group' ? (
    <IconAvatar icon="people" size={size} />
  ) : (
    <Avatar name={title} size={size} />
  );
}
