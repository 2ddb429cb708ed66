import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { Contact, ContactInput } from '../../domain/contact';
import { findNewDuplicate } from '../../services/contacts';

/** `confirmSave` asks before a save that adds a duplicate; `duplicate` is the last one declined. */
export function useDuplicateWarning(editedContact: Contact | undefined) {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const [duplicate, setDuplicate] = useState<Contact>();

  async function confirmSave(input: ContactInput): Promise<boolean> {
    const match = findNewDuplicate(session, input, editedContact);
    if (!match) return true;

    const isConfirmed = await requestConfirmation({
      title: t('contacts.duplicateTitle'),
      message: t('contacts.duplicateMessage', { name: match.name }),
      confirmLabel: t('contacts.saveAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
    if (!isConfirmed) setDuplicate(match);
    return isConfirmed;
  }

  return { duplicate, confirmSave };
}
