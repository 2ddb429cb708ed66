import { ScrollView, StyleSheet } from 'react-native';
import { useAction, type Action } from '../../hooks/useAction';
import { spacing, type Tone } from '../../theme/tokens';
import { IconAvatar } from './Avatar';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SheetAction extends ListRowProps {
  icon?: IconName;
  tone?: Tone;
  onPress: Action;
}

/** A menu or a short list of choices. It closes before it runs the action; `false` is skipped. */
export function ActionSheet({
  actions,
  ...sheetProps
}: BottomSheetProps & { actions: (SheetAction | false)[] }) {
  const { runAction } = useAction();
  return (
    <BottomSheet {...sheetProps}>
      <ScrollView contentContainerStyle={styles.content}>
        {actions
          .filter(action => action !== false)
          .map(({ icon, tone, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              leading={
                icon && (
                  <IconAvatar
                    icon={icon}
                    tone={rowProps.isDestructive ? 'error' : tone}
                    size={36}
                  />
                )
              }
              {...rowProps}
              onPress={() => {
                sheetProps.onClose();
                runAction(onPress);
              }}
            />
          ))}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.xs } });
