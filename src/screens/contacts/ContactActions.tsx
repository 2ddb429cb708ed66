import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactChatTile } from '../../components/chat/ContactChatTile';
import { OutcomeBanner } from '../../components/contacts/OutcomeBanner';
import { ActionSheet, ActionTile, Inline } from '../../components/ui';
import type { Contact } from '../../domain/contact';
import { useOutreach, type OutreachType } from '../../hooks/useOutreach';
import { ACTIVITY_STYLES } from './activityStyles';

interface OutreachTileProps {
  contact: Contact;
  type: OutreachType;
  onLogged: (activityId: string | null) => void;
}

/** Calls or emails at once, or asks which address to use when there are several. */
function OutreachTile({ contact, type, onLogged }: OutreachTileProps) {
  const { t } = useTranslation();
  const startOutreach = useOutreach();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon } = ACTIVITY_STYLES[type];
  const label = t(`contacts.action.${type}`);
  const actions = (type === 'call' ? contact.phones : contact.emails).map(address => ({
    icon,
    title: address,
    onPress: async () => onLogged(await startOutreach(contact, type, address)),
  }));

  return (
    <>
      <ActionTile
        icon={icon}
        label={label}
        disabled={actions.length === 0}
        onPress={() => (actions.length > 1 ? setIsSheetOpen(true) : actions[0]?.onPress())}
      />
      <ActionSheet
        title={label}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function ContactActions({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [loggedActivityId, setLoggedActivityId] = useState<string | null>(null);
  return (
    <>
      <Inline gap="xs">
        <OutreachTile contact={contact} type="call" onLogged={setLoggedActivityId} />
        <OutreachTile contact={contact} type="email" onLogged={setLoggedActivityId} />
        <ContactChatTile contact={contact} />
        <ActionTile
          icon="create-outline"
          label={t('contacts.activity.note')}
          onPress={() => navigation.navigate('NoteEditor', { contactId: contact.id })}
        />
        <ActionTile
          icon="albums-outline"
          label={t('contacts.action.deal')}
          onPress={() => navigation.navigate('CardEditor', { contactId: contact.id })}
        />
      </Inline>
      <OutcomeBanner activityId={loggedActivityId} />
    </>
  );
}
