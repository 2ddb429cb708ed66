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
      </RowGroup>
    </Section>
  );
}
