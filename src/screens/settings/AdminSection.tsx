import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow, RowGroup, Section } from '../../components/ui';

export function AdminSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.administration')}>
      <RowGroup>
        <NavigationRow
          icon="business-outline"
          title={t('settings.company')}
          onPress={() => navigation.navigate('CompanyEditor')}
        />
        <NavigationRow
          icon="people-outline"
          title={t('settings.members')}
          onPress={() => navigation.navigate('MemberList')}
        />
        <NavigationRow
          icon="albums-outline"
          title={t('deals.boards')}
          onPress={() => navigation.navigate('BoardList')}
        />
        <NavigationRow
          icon="pricetags-outline"
          title={t('quotes.priceLists')}
          onPress={() => navigation.navigate('PriceLists')}
        />
        <NavigationRow
          icon="globe-outline"
          title={t('publishing.portals')}
          onPress={() => navigation.navigate('PortalList')}
        />
        <NavigationRow
          icon="key-outline"
          title={t('publishing.apiKeys')}
          onPress={() => navigation.navigate('ApiKeyList')}
        />
        <NavigationRow
          icon="share-outline"
          title={t('imports.exportTitle')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
    </Section>
  );
}
