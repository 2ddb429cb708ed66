import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { BottomSheet, RowGroup, RowGroupItem, ScreenList, Section } from '../ui';

interface PreviewSectionProps<Item> {
  title: string;
  items: readonly Item[];
  previewCount: number;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Content below the rows. */
  children?: ReactNode;
}

/** The first rows of a list of any length, with a link that opens all of them in a sheet. */
export function PreviewSection<Item>({
  title,
  items,
  previewCount,
  getKey,
  renderRow,
  children,
}: PreviewSectionProps<Item>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previewItems = items.slice(0, previewCount);
  const link = {
    label: t('common.showAll', { total: formatNumber(items.length) }),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <Section title={title} link={items.length > previewCount ? link : undefined}>
      {previewItems.length > 0 && (
        <RowGroup>
          {previewItems.map(item => (
            <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
          ))}
        </RowGroup>
      )}
      {children}
      <BottomSheet isTall title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ScreenList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={items.length}>
              {renderRow(item)}
            </RowGroupItem>
          )}
        />
      </BottomSheet>
    </Section>
  );
}
