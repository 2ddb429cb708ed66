import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction, type Action } from '../../hooks/useAction';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  /** While a returned promise is pending, presses are ignored. A rejection shows a toast. */
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isRunning: boolean) => ReactNode);
}

/** The base of every pressable control. */
export function Touchable({ label, onPress, style, children, ...props }: TouchableProps) {
  const { isRunning, runAction } = useAction();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isRunning}
      {...props}
      onPress={() => runAction(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    >
      {typeof children === 'function' ? children(isRunning) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
