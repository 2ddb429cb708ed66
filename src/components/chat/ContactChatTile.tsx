import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { Contact } from '../../domain/contact';
import { createPhoneUrl } from '../../domain/phoneNumbers';
import { useOpenDirectConversation } from '../../hooks/useOpenDirectConversation';
import { useOutreach } from '../../hooks/useOutreach';
import { useWorkgroupCountry } from '../../hooks/useWorkgroupCountry';
import { findUserByEmails } from '../../services/chat/conversations';
import { logError } from '../../services/errors';
import { ActionSheet, ActionTile } from '../ui';

/** Opens the chat with a contact who has an account, and otherwise offers SMS or email. */
export function ContactChatTile({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const session = useSession();
  const { systemLinks, isOnline } = useAdapters();
  const showToast = useToast();
  const openConversation = useOpenDirectConversation();
  const startOutreach = useOutreach();
  const country = useWorkgroupCountry();
  const [sheetTitle, setSheetTitle] = useState<string | null>(null);
  const { phones, emails } = contact;

  async function openChat() {
    if (phones.length + emails.length === 0) return showToast(t('chat.noContactDetails'), 'info');
    if (!isOnline.getValue()) return setSheetTitle(t('chat.unreachable'));
    try {
      const user = await findUserByEmails(session, emails);
      if (user) await openConversation(user.id);
      else setSheetTitle(t('chat.noAccountTitle'));
    } catch (error) {
      logError('Opening the chat with a contact', error);
      setSheetTitle(t('chat.unreachable'));
    }
  }

  return (
    <>
      <ActionTile icon="chatbubble-outline" label={t('chat.chat')} onPress={openChat} />
      <ActionSheet
        isOpen={sheetTitle !== null}
        title={sheetTitle ?? ''}
        onClose={() => setSheetTitle(null)}
        actions={[
          ...phones.map(phone => ({
            icon: 'chatbox-outline' as const,
            title: t('chat.sendSms'),
            subtitle: phone,
            onPress: () =>
              systemLinks.openUrl(createPhoneUrl(phone, country).replace('tel:', 'sms:')),
          })),
          ...emails.map(email => ({
            icon: 'mail-outline' as const,
            title: t('chat.sendEmail'),
            subtitle: email,
            onPress: () => startOutreach(contact, 'email', email),
          })),
        ]}
      />
    </>
  );
}
