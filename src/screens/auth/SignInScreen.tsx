import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { EmailField, Form, PasswordField, SubmitButton, useSubmit } from '../../components/form';
import { Banner, Panel, Screen, ScreenContent, Stack, Text } from '../../components/ui';
import { useSessionManager } from '../../context/SessionContext';
import { emailInput } from '../../domain/fields';
import { useAction } from '../../hooks/useAction';
import type { SignInError } from '../../services/session/signInError';
import { radius, spacing } from '../../theme/tokens';
import { Logo } from './Logo';

const credentialsSchema = z.object({ email: emailInput, password: z.string().min(1) });

function SignInFields({ error }: { error: SignInError | null }) {
  const { t } = useTranslation();
  const submitForm = useSubmit();
  const { isRunning, runAction } = useAction();
  return (
    <Panel style={styles.panel}>
      {error && (
        <Banner
          tone={error === 'offline' || error === 'expired' ? 'warning' : 'error'}
          message={t(`auth.error.${error}`)}
        />
      )}
      <EmailField
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        textContentType="username"
      />
      <PasswordField
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => runAction(submitForm)}
      />
      <SubmitButton label={t('auth.signIn')} isBusy={isRunning} style={styles.button} />
    </Panel>
  );
}

export function SignInScreen({ error }: { error: SignInError | null }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <Stack gap="sm" style={styles.brand}>
          <Logo />
          <Text variant="screenTitle" role="heading">
            Keelson
          </Text>
          <Text color="textSecondary" align="center">
            {t('auth.tagline')}
          </Text>
        </Stack>
        <Form
          schema={credentialsSchema}
          initialValues={{ email: '', password: '' }}
          onSubmit={({ email, password }) => sessionManager.signIn(email, password)}
        >
          <SignInFields error={error} />
        </Form>
        <Text variant="small" color="textSecondary" align="center">
          {t('auth.forgottenPassword')}
        </Text>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  brand: { alignItems: 'center' },
  panel: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.xl },
  button: { minHeight: 56, marginTop: spacing.xs },
});
