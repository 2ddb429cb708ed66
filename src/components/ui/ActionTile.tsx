import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: Action;
  disabled?: boolean;
  /** Tiles whose labels are narrower than this get the same width. */
  minLabelWidth?: number;
}

/** An icon over a label. Put several in an `<Inline>`; each grows from its label's width. */
export function ActionTile({ icon, minLabelWidth, ...props }: ActionTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name={icon} size={22} color="primary" />
      <Text
        variant="captionStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        align="center"
        style={{ minWidth: minLabelWidth }}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 1,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
