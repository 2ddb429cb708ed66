import { Icon, Inline, Panel, Stack, Text, type IconName } from '../ui';

/** Says why a section has no rows. */
export function EmptySection({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Panel>
      <Inline gap="md">
        <Icon name={icon} size={24} color="textSecondary" />
        <Stack fill>
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        </Stack>
      </Inline>
    </Panel>
  );
}
