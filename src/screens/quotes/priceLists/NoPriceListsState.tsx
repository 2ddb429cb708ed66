import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../../../components/placeholders/EmptyCollectionState';
import { Button } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { UploadButton } from './UploadButton';

/** Fills a screen that needs a price list while the phone has none. */
export function NoPriceListsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <EmptyCollectionState
      collection="priceLists"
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
    </EmptyCollectionState>
  );
}
