import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/FeedbackContext';
import { isCloseOnDeletion } from '../../hooks/useDeleteAndClose';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before the screen closes with unsaved changes. Navigation from `onSubmit` passes. */
export function DiscardGuard() {
  const navigation = useNavigation();
  const form = useForm();
  const confirmDiscard = useDiscardConfirmation();
  const { dirty } = useFormState({ subscription: { dirty: true } });

  usePreventRemove(dirty === true, ({ data }) => {
    if (form.getState().submitting || isCloseOnDeletion(data.action))
      return navigation.dispatch(data.action);
    void confirmDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });
  return null;
}
