import { StyleSheet } from 'react-native';
import { Avatar, Stack, Text } from '../../components/ui';
import type { User } from '../../domain/user';
import { MemberBadge } from './MemberBadge';

export function MemberSummary({ member }: { member: User }) {
  return (
    <Stack gap="sm" style={styles.summary}>
      <Avatar name={member.name} size={80} />
      <Stack>
        <Text variant="title" align="center">
          {member.name}
        </Text>
        <Text variant="small" color="textSecondary" align="center" selectable>
          {member.email}
        </Text>
      </Stack>
      <MemberBadge member={member} />
    </Stack>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center' } });
