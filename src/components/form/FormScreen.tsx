import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenContent, ScreenFooter, StackHeader } from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { Form, type FormProps } from './Form';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Input extends object, Output> extends FormProps<Input, Output> {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  headerControls?: ReactNode;
}

/** A full-screen form with its submit button above the keyboard. `onSubmit` navigates away. */
export function FormScreen<Input extends object, Output>({
  title,
  submitLabel,
  headerControls,
  children,
  ...formProps
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  return (
    <Form {...formProps}>
      <DiscardGuard />
      <Screen>
        <StackHeader title={title}>{headerControls}</StackHeader>
        <ScreenContent>{children}</ScreenContent>
        <ScreenFooter>
          <SubmitButton label={submitLabel ?? t('common.save')} />
        </ScreenFooter>
      </Screen>
    </Form>
  );
}
