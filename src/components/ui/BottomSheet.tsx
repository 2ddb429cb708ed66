import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Inline } from './Stack';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

export interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

interface BottomSheetContentProps {
  /** Takes a fixed height, which a virtualized list needs. Otherwise it fits its content. */
  isTall?: boolean;
  /** Mounted only while open, in a portal: the contexts of the screen and its form are absent. */
  children: ReactNode;
}

function OpenSheet({
  title,
  onClose,
  isTall,
  children,
}: BottomSheetProps & BottomSheetContentProps) {
  const { t } = useTranslation();
  const paddingBottom = Math.max(spacing.md, useBottomInset());
  // A sheet is drawn above every screen, so it hides while a row or a push has opened another one.
  if (!useIsFocused()) return null;
  return (
    <Overlay
      position="flex-end"
      onDismiss={onClose}
      style={[styles.sheet, isTall && styles.tallSheet, { paddingBottom }]}
    >
      <Inline style={styles.header}>
        <Text variant="section" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" variant="muted" label={t('common.close')} onPress={onClose} />
      </Inline>
      {children}
    </Overlay>
  );
}

export function BottomSheet(props: BottomSheetProps & BottomSheetContentProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '88%', borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  tallSheet: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  title: { flex: 1 },
});
