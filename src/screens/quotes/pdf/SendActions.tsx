import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationPickerSheet } from '../../../components/chat/ConversationPickerSheet';
import { Button, Inline, Text } from '../../../components/ui';
import { useAdapters, useIsOnline } from '../../../context/AdaptersContext';
import { useToast } from '../../../context/FeedbackContext';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { sendFile } from '../../../services/chat/messages';
import type { LocalFile } from '../../../services/device/LocalFile';

interface SendActionsProps {
  file: LocalFile;
  /** Not called when the user cancels or sending fails. */
  onSent?: () => Promise<void>;
}

export function SendActions({ file, onSent }: SendActionsProps) {
  const { t } = useTranslation();
  const { mediaStore, shareSheet } = useAdapters();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { isRunning: isSending, runAction } = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function shareFile() {
    if ((await shareSheet.shareFile(file)) === 'shared') await onSent?.();
  }

  async function sendInChat(conversationId: string) {
    await sendFile(session, mediaStore, conversationId, file);
    await onSent?.();
    showToast(t('quotes.sentInChat'));
  }

  return (
    <>
      {!isOnline && (
        <Text variant="small" color="textSecondary" align="center">
          {t('quotes.chatOffline')}
        </Text>
      )}
      <Inline wrap>
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label={t(isSending ? 'quotes.sending' : 'quotes.sendInChat')}
          disabled={!isOnline || isSending}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label={t('quotes.share')}
          onPress={shareFile}
          style={styles.button}
        />
      </Inline>
      <ConversationPickerSheet
        title={t('quotes.sendInChat')}
        isOpen={isPickerOpen}
        onSelect={conversationId => runAction(() => sendInChat(conversationId))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
