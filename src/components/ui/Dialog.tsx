import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  onDismiss: () => void;
  /** Buttons. They are stacked, so that long labels fit. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  return (
    <Overlay position="center" onDismiss={onDismiss} style={styles.dialog}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </ScrollView>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '88%',
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.lg,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
