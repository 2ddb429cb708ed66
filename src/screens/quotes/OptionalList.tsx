import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptySection } from '../../components/sections/EmptySection';
import { Inline, RowGroupItem, ScreenList, SearchField, Stack, Text } from '../../components/ui';
import { searchOptionals, type Optional } from '../../domain/priceList';
import { spacing } from '../../theme/tokens';

interface OptionalListProps {
  optionals: Optional[];
  renderRow: (optional: Optional) => ReactElement;
  header: ReactNode;
  /** Goes at the trailing edge of the list's title. */
  titleAccessory: ReactNode;
  footer?: ReactElement;
}

/** A searchable, virtualized list that fills the screen. `header` and `footer` scroll with it. */
export function OptionalList({
  optionals,
  renderRow,
  header,
  titleAccessory,
  footer,
}: OptionalListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useMemo(() => searchOptionals(optionals, query), [optionals, query]);
  const hasOptionals = optionals.length > 0;
  return (
    <ScreenList
      data={results}
      keyExtractor={optional => optional.code}
      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          {header}
          <Inline>
            <Stack fill>
              <Text variant="section" role="heading">
                {t('quotes.optionals')}
              </Text>
            </Stack>
            {titleAccessory}
          </Inline>
          {hasOptionals && (
            <SearchField
              placeholder={t('quotes.searchOptionals')}
              initialQuery={query}
              onChangeQuery={setQuery}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <EmptySection
          icon={hasOptionals ? 'search-outline' : 'options-outline'}
          message={t(hasOptionals ? 'common.noResultsTitle' : 'quotes.noOptionals')}
        />
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={results.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
