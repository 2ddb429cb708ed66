import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { RowGroup } from './Panel';
import { Inline, Stack } from './Stack';

/** Placeholder rows, shown while a list loads. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: useTheme().colors.border };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Inline
            key={index}
            gap="md"
            style={[styles.row, { opacity: 1 - index / (rowCount + 2) }]}
          >
            <View style={[styles.avatar, fillStyle]} />
            <Stack gap="sm" fill>
              <View style={[styles.title, fillStyle]} />
              <View style={[styles.subtitle, fillStyle]} />
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  avatar: { width: 40, height: 40, borderRadius: radius.pill },
  title: { width: '55%', height: 14, borderRadius: radius.sm },
  subtitle: { width: '80%', height: 10, borderRadius: radius.sm },
});
