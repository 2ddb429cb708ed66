import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { ScreenToolbar } from './Screen';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

/** `progress` is between 0 and 1. */
export function ProgressBar({ progress }: { progress: number }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

/** Goes below the header of a multi-step form. `step` starts at 1. */
export function StepProgress({ step, stepCount }: { step: number; stepCount: number }) {
  const { t } = useTranslation();
  return (
    <ScreenToolbar>
      <Inline gap="md">
        <Stack fill>
          <ProgressBar progress={step / stepCount} />
        </Stack>
        <Text variant="caption" color="textSecondary">
          {t('common.step', { step, stepCount })}
        </Text>
      </Inline>
    </ScreenToolbar>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.pill } });
