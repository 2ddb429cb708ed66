import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: Action;
  disabled?: boolean;
}

/** An icon over a label. Put several in an `<Inline wrap>`; each grows from its label's width. */
export function ActionTile({ icon, ...props }: ActionTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name={icon} size={22} color="primary" />
      <Text variant="captionStrong" numberOfLines={1}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
