import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { IconButton, Screen, ScreenFooter, StackHeader } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useRecordsById } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { NoPriceListsState } from './NoPriceListsState';
import { PriceListBrowser } from './PriceListBrowser';
import { UploadButton } from './UploadButton';

export function PriceListsScreen({ navigation }: ScreenProps<'PriceLists'>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const hasPriceLists = useRecordsById('priceLists').size > 0;
  return (
    <Screen>
      <StackHeader title={t('quotes.priceLists')}>
        {isAdmin && hasPriceLists && (
          <IconButton
            icon="add"
            variant="secondary"
            label={t('quotes.newPriceList')}
            onPress={() => navigation.navigate('PriceListEditor', {})}
          />
        )}
      </StackHeader>
      <OfflineBanner />
      {hasPriceLists ? (
        <PriceListBrowser
          onSelect={({ id }) => navigation.navigate('PriceListDetail', { priceListId: id })}
        />
      ) : (
        <NoPriceListsState />
      )}
      {isAdmin && hasPriceLists && (
        <ScreenFooter>
          <UploadButton />
        </ScreenFooter>
      )}
    </Screen>
  );
}
