import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/FeedbackContext';

/** Returns a function that asks whether to delete `title`. `message` states the consequence. */
export function useDeleteConfirmation(): (title: string, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (title, message) =>
    requestConfirmation({
      title: t('common.deleteTitle', { title }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}
