import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/AdaptersContext';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Screen, ScreenContent, ScreenFooter, StackHeader } from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { Form, type FormProps } from './Form';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Input extends object, Output> extends FormProps<Input, Output> {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  headerControls?: ReactNode;
  /** Disables submitting while offline, and says why. */
  needsConnection?: boolean;
}

/** A full-screen form with its submit button above the keyboard. `onSubmit` navigates away. */
export function FormScreen<Input extends object, Output>({
  title,
  submitLabel,
  headerControls,
  needsConnection,
  children,
  ...formProps
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Form {...formProps}>
      <DiscardGuard />
      <Screen>
        <StackHeader title={title}>{headerControls}</StackHeader>
        {needsConnection && <OfflineBanner message={t('common.needsConnection')} />}
        <ScreenContent>{children}</ScreenContent>
        <ScreenFooter>
          <SubmitButton
            label={submitLabel ?? t('common.save')}
            disabled={needsConnection && !isOnline}
          />
        </ScreenFooter>
      </Screen>
    </Form>
  );
}
