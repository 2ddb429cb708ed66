import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../../components/placeholders/EmptyCollectionState';
import { Button } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Fills a screen that needs a board while the workgroup has none, or none has loaded. */
export function NoBoardState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <EmptyCollectionState
      collection="boards"
      icon="albums-outline"
      title={t('deals.noBoardTitle')}
      message={t('deals.noBoardMessage')}
    >
      {isAdmin && (
        <Button
          icon="add"
          label={t('deals.newBoard')}
          onPress={() => navigation.navigate('BoardEditor', {})}
        />
      )}
    </EmptyCollectionState>
  );
}
