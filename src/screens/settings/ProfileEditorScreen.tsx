import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen, TextField } from '../../components/form';
import { useSession } from '../../context/SessionContext';
import { requiredTextInput } from '../../domain/fields';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/routes';
import { updateProfile } from '../../services/account';
import { MemberSummary } from './MemberSummary';

const profileSchema = z.object({ name: requiredTextInput });

export function ProfileEditorScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const session = useSession();
  const user = useCurrentUser();
  return (
    <FormScreen
      title={t('settings.profile')}
      schema={profileSchema}
      initialValues={user}
      onSubmit={async fields => {
        await updateProfile(session, user, fields);
        navigation.goBack();
      }}
    >
      <MemberSummary member={user} />
      <TextField
        name="name"
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
