import { useTranslation } from 'react-i18next';
import { EmailField, FieldRow, FormScreen, TextField } from '../../components/form';
import { CountryField } from '../../components/form/CountryField';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { useSession } from '../../context/SessionContext';
import { workgroupInputSchema } from '../../domain/workgroup';
import { useEditedRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { updateWorkgroup } from '../../services/workgroup';
import { LogoPanel } from './LogoPanel';

export function CompanyEditorScreen({ navigation }: ScreenProps<'CompanyEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const workgroup = useEditedRecord('workgroups', session.workgroupId);
  if (!workgroup) return <MissingRecordScreen collection="workgroups" />;
  return (
    <FormScreen
      title={t('settings.company')}
      needsConnection
      schema={workgroupInputSchema}
      initialValues={workgroup}
      onSubmit={async input => {
        await updateWorkgroup(session, input);
        navigation.goBack();
      }}
    >
      <LogoPanel />
      <TextField
        name="name"
        label={t('settings.companyName')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TextField
        name="address"
        label={t('settings.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FieldRow>
        <TextField
          name="postcode"
          label={t('settings.postcode')}
          autoCapitalize="characters"
          autoComplete="postal-code"
        />
        <TextField
          name="town"
          label={t('settings.town')}
          autoCapitalize="words"
          textContentType="addressCity"
        />
      </FieldRow>
      <CountryField name="country" label={t('settings.country')} />
      <TextField
        name="phone"
        label={t('settings.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <EmailField name="email" label={t('auth.email')} autoComplete="email" />
    </FormScreen>
  );
}
