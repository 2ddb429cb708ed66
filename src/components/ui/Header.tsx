import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  /** A string is styled as the heading; an element is rendered as it is. */
  title?: ReactNode;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps) {
  return (
    <Inline style={styles.tabHeader}>
      <Stack fill>
        {typeof title === 'string' ? (
          <Text variant="screenTitle" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Stack>
      {children}
    </Inline>
  );
}

/** The back button and title of a pushed screen. */
export function StackHeader({ title, children, onBack }: HeaderProps & { onBack?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline gap="xs" style={styles.stackHeader}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Stack fill>
        {typeof title === 'string' ? (
          <Text variant="section" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  stackHeader: { minHeight: 60, paddingLeft: spacing.xs, paddingRight: spacing.md },
});
