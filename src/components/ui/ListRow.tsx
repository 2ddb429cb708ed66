import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Content that is pressed with the row, such as a badge or a price. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target so that screen readers reach it. */
  control?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  onPress?: Action;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Makes the row a choice, with a check mark. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  control,
  children,
  onPress,
  hasChevron,
  isDestructive,
  disabled,
  isSelected,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Stack fill>
        <Text variant="rowTitle" color={isDestructive ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  return (
    <Inline style={styles.container}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          disabled={disabled}
          aria-selected={isSelected}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  container: { gap: 0 },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  control: { paddingRight: spacing.md },
});
