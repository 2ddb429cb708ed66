import { StyleSheet } from 'react-native';
import { Button, Panel, Stack, Text } from '../../components/ui';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

/** A technical value that the user passes on to someone else. */
export function ShareableValue({
  title,
  value,
  shareLabel,
}: {
  title: string;
  value: string;
  shareLabel: string;
}) {
  const { colors } = useTheme();
  const { shareSheet } = useAdapters();
  return (
    <Panel>
      <Stack gap="md">
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text variant="small" selectable style={[styles.value, { backgroundColor: colors.inset }]}>
          {value}
        </Text>
        <Button
          variant="secondary"
          icon="share-outline"
          label={shareLabel}
          onPress={() => shareSheet.shareText(value)}
        />
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  value: { padding: spacing.md, borderRadius: radius.sm, overflow: 'hidden' },
});
