import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, RowGroup, ScreenContent, Text } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import type { ChatUser } from '../../domain/chatContracts';
import { emailInput } from '../../domain/fields';
import { findUserByEmails } from '../../services/chat/conversations';
import { getErrorCode } from '../../services/errors';

type Lookup = { status: 'idle' | 'notFound' | 'rateLimited' } | { status: 'found'; user: ChatUser };

interface EmailLookupProps {
  email: string;
  renderUser: (user: ChatUser) => ReactNode;
}

/** The lookup is rate-limited, so it runs on a press and not while the user types. */
export function EmailLookup({ email, renderUser }: EmailLookupProps) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const [lookup, setLookup] = useState<Lookup>({ status: 'idle' });

  async function findUser() {
    try {
      const user = await findUserByEmails(session, [email]);
      setLookup(user ? { status: 'found', user } : { status: 'notFound' });
    } catch (error) {
      if (getErrorCode(error) !== 'resource-exhausted') throw error;
      setLookup({ status: 'rateLimited' });
    }
  }

  if (lookup.status === 'found') {
    return (
      <ScreenContent>
        <RowGroup>{renderUser(lookup.user)}</RowGroup>
      </ScreenContent>
    );
  }
  return (
    <ScreenContent>
      {lookup.status === 'idle' ? (
        <Text variant="small" color="textSecondary">
          {t('chat.noColleague')} {t('chat.externalHint')}
        </Text>
      ) : (
        <Banner tone="warning" message={t(`chat.lookup.${lookup.status}`)} />
      )}
      <Button
        variant="secondary"
        icon="globe-outline"
        label={t('chat.findByEmail')}
        disabled={!isOnline || !emailInput.safeParse(email).success}
        onPress={findUser}
      />
    </ScreenContent>
  );
}
