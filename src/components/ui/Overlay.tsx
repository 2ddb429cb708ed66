import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';

const ENTER_DURATION_MS = 180;

interface OverlayProps {
  position: 'center' | 'flex-end';
  /** Called for a backdrop press and for Android's back button. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal surface above a backdrop. Unlike a native modal, it lets iOS present a picker at once. */
export function Overlay({ position, onDismiss, style, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [48, 0] });

  useEffect(() => {
    Keyboard.dismiss();
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  // The newest subscription gets the press, so subscribing once keeps the top overlay first.
  const dismissOverlay = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-modal
        role="dialog"
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { justifyContent: position, paddingTop: insets.top }]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.backdrop }]}
        >
          <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <Animated.View
          style={[style, { opacity, transform: [{ translateY }], backgroundColor: colors.surface }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
