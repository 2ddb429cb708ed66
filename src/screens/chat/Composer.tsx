import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, IconButton, Inline, ScreenFooter, Stack, TextInput } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { getAttachmentType, MAX_MESSAGE_LENGTH } from '../../domain/message';
import { useFormat } from '../../hooks/useFormat';
import type { LocalFile } from '../../services/device/LocalFile';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AttachmentSheet } from './AttachmentSheet';
import { FileSummary } from './FileSummary';
import { useDraft } from './useDraft';

interface ComposerProps {
  conversationId: string;
  suggestedText: string | undefined;
  onSend: (text: string, file: LocalFile | null) => void;
}

function PickedFile({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  const { t } = useTranslation();
  const isImage = getAttachmentType(file.contentType) === 'image';
  return (
    <Inline>
      <Stack fill>
        <FileSummary
          name={isImage ? t('chat.attachment.image') : file.name}
          sizeBytes={file.sizeBytes}
          thumbnailUrl={isImage ? file.uri : undefined}
        />
      </Stack>
      <IconButton
        icon="close-circle"
        variant="muted"
        label={t('chat.removeAttachment')}
        onPress={onRemove}
      />
    </Inline>
  );
}

export function Composer({ conversationId, suggestedText, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const { text, changeText } = useDraft(conversationId, suggestedText);
  const [file, setFile] = useState<LocalFile | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;
  const canSend = isOnline && !isTooLong && (trimmedText !== '' || file !== null);

  function sendDraft() {
    onSend(trimmedText, file);
    changeText('');
    setFile(null);
  }

  return (
    <ScreenFooter>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('chat.offlineComposer')} />
      )}
      {isTooLong && (
        <Banner
          tone="error"
          message={t('chat.textTooLong', {
            length: formatNumber(trimmedText.length),
            limit: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        />
      )}
      {file && <PickedFile file={file} onRemove={() => setFile(null)} />}
      <Inline style={styles.controls}>
        <IconButton
          icon="add"
          variant="neutral"
          label={t('chat.attach')}
          onPress={() => setIsSheetOpen(true)}
        />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={changeText}
          style={[
            styles.input,
            text === '' && styles.emptyInput,
            { backgroundColor: colors.inset },
          ]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Inline>
      <AttachmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={setFile}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  emptyInput: { height: MIN_TOUCH_SIZE, paddingBottom: 0, textAlignVertical: 'top' },
});
