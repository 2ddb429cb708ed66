import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../context/AdaptersContext';
import type { RecordLocator } from '../../domain/members';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui';
import { ReassignSheet } from './ReassignSheet';

/** A header button that an admin sees on a colleague's record. It needs a connection. */
export function ReassignButton(props: { record: RecordLocator; ownerUserId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  if (user.role !== 'admin' || user.id === props.ownerUserId) return null;
  return (
    <>
      <Button
        variant="link"
        label={t('settings.reassign')}
        disabled={!isOnline}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      <ReassignSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: spacing.xs } });
