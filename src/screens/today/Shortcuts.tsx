import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile, Inline } from '../../components/ui';

const SHORTCUTS = [
  { name: 'quotes', icon: 'document-text-outline', routeName: 'QuoteList' },
  { name: 'marketplace', icon: 'globe-outline', routeName: 'Marketplace' },
  { name: 'berths', icon: 'location-outline', routeName: 'BerthList' },
  { name: 'shows', icon: 'flag-outline', routeName: 'ShowList' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline gap="xs">
      {SHORTCUTS.map(({ name, icon, routeName }) => (
        <ActionTile
          key={name}
          icon={icon}
          label={t(`today.shortcut.${name}`)}
          minLabelWidth={50}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Inline>
  );
}
