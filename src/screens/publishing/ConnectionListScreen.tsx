import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  LoadState,
  RowGroup,
  Screen,
  ScreenContent,
  ScreenFooter,
  StackHeader,
  Text,
  type IconName,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import type { RemoteData } from '../../hooks/useRemoteData';

interface ConnectionListProps<Item> {
  items: RemoteData<Item[]>;
  renderRow: (item: Item) => ReactNode;
  icon: IconName;
  emptyTitle: string;
  hint: string;
  addAction: { label: string; onPress: () => void };
}

function ConnectionList<Item>({
  items,
  renderRow,
  icon,
  emptyTitle,
  hint,
  addAction,
}: ConnectionListProps<Item>) {
  const { t } = useTranslation();
  const addButton = <Button icon="add" {...addAction} disabled={!useIsOnline()} />;
  if (items.status !== 'loaded') return <LoadState status={items.status} onRetry={items.reload} />;
  if (items.data.length === 0)
    return (
      <EmptyState icon={icon} title={emptyTitle} message={hint}>
        {addButton}
      </EmptyState>
    );
  return (
    <>
      <OfflineBanner message={t('common.needsConnection')} />
      <ScreenContent>
        <RowGroup>{items.data.map(renderRow)}</RowGroup>
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      </ScreenContent>
      <ScreenFooter>{addButton}</ScreenFooter>
    </>
  );
}

/** The layout that the lists of portals and of API keys share. */
export function ConnectionListScreen<Item>({
  title,
  ...listProps
}: ConnectionListProps<Item> & { title: string }) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ConnectionList {...listProps} />
    </Screen>
  );
}
