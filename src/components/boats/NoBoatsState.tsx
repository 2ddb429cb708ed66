import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../placeholders/EmptyCollectionState';
import { Button } from '../ui';

/** Replaces a list of boats while the workgroup has none, or none has loaded. */
export function NoBoatsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyCollectionState
      collection="boats"
      icon="boat-outline"
      title={t('boats.emptyTitle')}
      message={t('boats.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('boats.addBoat')}
        onPress={() => navigation.navigate('BoatEditor', {})}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.import')}
        onPress={() => navigation.navigate('Import', { recordType: 'boats' })}
      />
    </EmptyCollectionState>
  );
}
