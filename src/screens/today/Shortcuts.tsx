import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile, Inline } from '../../components/ui';

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline gap="xs">
      <ActionTile
        icon="document-text-outline"
        label={t('today.shortcut.quotes')}
        onPress={() => navigation.navigate('QuoteList')}
      />
      <ActionTile
        icon="globe-outline"
        label={t('today.shortcut.marketplace')}
        onPress={() => navigation.navigate('Marketplace')}
      />
      <ActionTile
        icon="location-outline"
        label={t('today.shortcut.berths')}
        onPress={() => navigation.navigate('BerthList')}
      />
      <ActionTile
        icon="flag-outline"
        label={t('today.shortcut.shows')}
        onPress={() => navigation.navigate('ShowList')}
      />
    </Inline>
  );
}
