import { SyncBadge } from '../../components/sync/SyncBadge';
import { Avatar, Badge, Inline, Stack, Text } from '../../components/ui';
import type { Contact } from '../../domain/contact';

export function ContactHeading({ contact }: { contact: Contact }) {
  return (
    <Inline gap="md">
      <Avatar name={contact.name} size={64} />
      <Stack fill gap="xs">
        <Text variant="title" role="heading" selectable>
          {contact.name}
        </Text>
        <Inline wrap>
          {contact.company !== '' && (
            <Text variant="small" color="textSecondary">
              {contact.company}
            </Text>
          )}
          {contact.tags.map(tag => (
            <Badge key={tag} tone="primary" label={tag} />
          ))}
          <SyncBadge collection="contacts" id={contact.id} />
        </Inline>
      </Stack>
    </Inline>
  );
}
