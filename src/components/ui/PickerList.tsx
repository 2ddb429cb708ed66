import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { NoResultsState } from './EmptyState';
import { ListRow, type ListRowProps } from './ListRow';
import { ScreenToolbar } from './Screen';
import { ScreenList } from './ScreenList';
import { SearchField } from './SearchField';

interface PickerListProps<Item> {
  /** The results for the current query. */
  items: readonly Item[];
  searchPlaceholder: string;
  onChangeQuery: (query: string) => void;
  getKey: (item: Item) => string;
  getRowProps: (item: Item) => ListRowProps;
}

/** A search field above a virtualized list: the content of a tall BottomSheet. */
export function PickerList<Item>({
  items,
  searchPlaceholder,
  onChangeQuery,
  getKey,
  getRowProps,
}: PickerListProps<Item>) {
  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={searchPlaceholder} onChangeQuery={onChangeQuery} />
      </ScreenToolbar>
      {items.length === 0 ? (
        <NoResultsState />
      ) : (
        <ScreenList
          data={items}
          keyExtractor={getKey}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => <ListRow {...getRowProps(item)} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.xs } });
