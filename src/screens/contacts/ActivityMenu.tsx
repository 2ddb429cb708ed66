import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import type { Activity } from '../../domain/activity';
import type { Contact } from '../../domain/contact';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { deleteActivity } from '../../services/activities';

/** Edits or deletes the user's own note or call. */
export function ActivityMenu({ contact, activity }: { contact: Contact; activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const confirmDeletion = useDeleteConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`contacts.activity.${activity.type}`);

  async function confirmAndDelete() {
    if (await confirmDeletion(title, t('contacts.deleteActivityMessage')))
      await deleteActivity(session, contact, activity.id);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="muted"
        label={t('contacts.activityActions', { title })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'create-outline',
            title: t(activity.text === '' ? 'contacts.addOutcome' : 'contacts.editText'),
            onPress: () =>
              navigation.navigate('NoteEditor', { contactId: contact.id, activityId: activity.id }),
          },
          {
            icon: 'trash-outline',
            title: t('contacts.deleteActivity'),
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
    </>
  );
}
