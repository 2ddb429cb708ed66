import { useTranslation } from 'react-i18next';
import { listPhotoSourceActions } from '../../components/media/listPhotoSourceActions';
import { ActionSheet } from '../../components/ui';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/FeedbackContext';
import { MAX_MEDIA_SIZE_BYTES } from '../../domain/media';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PhotoSource } from '../../services/device/Adapters';
import type { LocalFile } from '../../services/device/LocalFile';

interface AttachmentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPick: (file: LocalFile) => void;
}

export function AttachmentSheet({ onPick, ...sheetProps }: AttachmentSheetProps) {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const pickPhotos = usePhotoPicker();
  const showToast = useToast();

  function acceptFile(file: LocalFile) {
    if (file.sizeBytes > MAX_MEDIA_SIZE_BYTES) showToast(t('chat.fileTooLarge'), 'error');
    else onPick(file);
  }

  async function pickPhoto(source: PhotoSource) {
    const [file] = await pickPhotos(source, 1);
    if (file) acceptFile(file);
  }

  async function pickPdf() {
    const file = await documentPicker.pickDocument('pdf');
    // Some document providers report no content type.
    if (file) acceptFile({ ...file, contentType: 'application/pdf' });
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('chat.attach')}
      actions={[
        ...listPhotoSourceActions(t, pickPhoto),
        { icon: 'document-text-outline', title: t('chat.attachment.pdf'), onPress: pickPdf },
      ]}
    />
  );
}
