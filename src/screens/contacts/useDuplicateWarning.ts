import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/FeedbackContext';
import type { Contact, ContactInput } from '../../domain/contact';
import { findDuplicates, getDuplicateKeys } from '../../domain/duplicates';
import { useRecords } from '../../hooks/useRecords';
import { useWorkgroupCountry } from '../../hooks/useWorkgroupCountry';

/** `confirmSave` asks before a save that adds a duplicate; `duplicate` is the last one declined. */
export function useDuplicateWarning(editedContact: Contact | undefined) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const contacts = useRecords('contacts');
  const country = useWorkgroupCountry();
  const [duplicate, setDuplicate] = useState<Contact>();

  async function confirmSave(input: ContactInput): Promise<boolean> {
    const previousKeys = editedContact ? getDuplicateKeys(editedContact, country) : [];
    if (getDuplicateKeys(input, country).every(key => previousKeys.includes(key))) return true;
    const match = findDuplicates(input, contacts, country).find(
      ({ id }) => id !== editedContact?.id,
    );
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
