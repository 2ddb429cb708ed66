import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CacheLoadState } from '../../../components/sync/CacheLoadState';
import { Button, EmptyState } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsLoaded } from '../../../hooks/useRecords';
import { UploadButton } from './UploadButton';

/** Fills a screen that needs a price list while the phone has none. */
export function NoPriceListsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  if (!useIsLoaded('priceLists')) return <CacheLoadState />;
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('quotes.noPriceListsTitle')}
      message={t(`quotes.noPriceLists.${role}`)}
    >
      {role === 'admin' && (
        <>
          <UploadButton />
          <Button
            variant="secondary"
            icon="add"
            label={t('quotes.newPriceList')}
            onPress={() => navigation.navigate('PriceListEditor', {})}
          />
        </>
      )}
    </EmptyState>
  );
}
