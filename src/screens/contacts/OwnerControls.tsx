import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPickerSheet } from '../../components/members/MemberPicker';
import { ActionSheet, Button, IconButton } from '../../components/ui';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { Contact } from '../../domain/contact';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { deleteContact, updateContact } from '../../services/contacts';

/** The header actions that the rules allow only to the contact's owner. */
export function OwnerControls({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const members = useActiveMembers();
  const requestConfirmation = useConfirmation();
  const deleteAndClose = useDeleteAndClose();
  const [openSheet, setOpenSheet] = useState<'menu' | 'members' | null>(null);

  async function handOverContact(ownerUserId: string) {
    const name = members.find(member => member.id === ownerUserId)?.name;
    const isConfirmed = await requestConfirmation({
      title: t('contacts.handOver'),
      message: t('contacts.handOverMessage', { name }),
      confirmLabel: t('contacts.handOverConfirm'),
    });
    if (isConfirmed) await updateContact(session, contact, { ownerUserId });
  }

  async function withdrawConsent() {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.withdrawConsent'),
      message: t('contacts.withdrawConsentMessage', { name: contact.name }),
      confirmLabel: t('common.continue'),
      isDestructive: true,
    });
    if (isConfirmed) await updateContact(session, contact, { marketingConsentAt: null });
  }

  const confirmAndDelete = () =>
    deleteAndClose(contact.name, t('contacts.deleteMessage'), () =>
      deleteContact(session, contact),
    );

  return (
    <>
      <Button
        variant="link"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={contact.name}
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        actions={[
          members.length > 1 && {
            icon: 'swap-horizontal',
            title: t('contacts.handOver'),
            onPress: () => setOpenSheet('members'),
          },
          contact.marketingConsentAt !== null && {
            icon: 'notifications-off-outline',
            title: t('contacts.withdrawConsent'),
            onPress: withdrawConsent,
          },
          {
            icon: 'trash-outline',
            title: t('contacts.deleteContact'),
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
      <MemberPickerSheet
        title={t('contacts.handOver')}
        isOpen={openSheet === 'members'}
        excludedUserId={session.userId}
        onSelect={handOverContact}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
