import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing, type ColorName } from '../../theme/tokens';
import { Panel } from './Panel';
import { Text } from './Text';

/** A number over its label. Put several in an `<Inline>`. */
export function FigureTile({
  value,
  label,
  color,
}: {
  value: number;
  label: string;
  color?: ColorName;
}) {
  const text = useFormat().formatNumber(value);
  return (
    <Panel isPadded={false} accessible aria-label={`${label}: ${text}`} style={styles.tile}>
      <Text variant="title" color={color}>
        {text}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
  },
});
