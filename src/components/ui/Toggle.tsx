import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  /** May return a promise, such as a confirmation; the toggle moves only when `value` changes. */
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Toggle({ value, onChange, ...props }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.track,
          value && styles.checkedTrack,
          { backgroundColor: value ? colors.primaryFill : colors.control },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
