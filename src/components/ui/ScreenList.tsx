import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { spacing } from '../../theme/tokens';
import { useBottomInset } from './useBottomInset';

// FlashList keeps the visible rows in position by default, which hides a row inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with the screen gutter. */
export function ScreenList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const paddingBottom = spacing.lg + useBottomInset();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
      {...props}
    />
  );
}
