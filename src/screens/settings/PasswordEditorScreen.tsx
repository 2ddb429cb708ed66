import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FieldError, FormScreen, PasswordField } from '../../components/form';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../navigation/routes';
import { changePassword } from '../../services/account';

const passwordsSchema = z.object({
  currentPassword: z.string().min(1),
  newPassword: z.string().min(8, 'settings.passwordRule').max(128),
});

export function PasswordEditorScreen({ navigation }: ScreenProps<'PasswordEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();

  async function savePassword({ currentPassword, newPassword }: z.output<typeof passwordsSchema>) {
    const isChanged = await changePassword(session, currentPassword, newPassword);
    if (!isChanged) throw new FieldError('currentPassword', t('settings.wrongPassword'));
    showToast(t('settings.passwordChanged'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('settings.changePassword')}
      needsConnection
      schema={passwordsSchema}
      initialValues={{ currentPassword: '', newPassword: '' }}
      onSubmit={savePassword}
    >
      <PasswordField
        name="currentPassword"
        label={t('settings.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        name="newPassword"
        label={t('settings.newPassword')}
        hint={t('settings.passwordRule')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
