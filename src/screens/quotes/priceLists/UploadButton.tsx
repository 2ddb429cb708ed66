import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';

export function UploadButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="cloud-upload-outline"
      label={t('quotes.uploadPriceList')}
      onPress={() => navigation.navigate('Import', { recordType: 'priceLists' })}
    />
  );
}
