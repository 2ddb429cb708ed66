import { useTranslation } from 'react-i18next';
import { PdfPreview } from '../../components/media/PdfPreview';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { IconButton, Screen, StackHeader } from '../../components/ui';
import { useAdapters } from '../../context/AdaptersContext';
import type { ScreenProps } from '../../navigation/routes';

export function PdfAttachmentScreen({ route }: ScreenProps<'PdfAttachment'>) {
  const { t } = useTranslation();
  const { systemLinks } = useAdapters();
  const { url, name } = route.params;
  return (
    <Screen>
      <StackHeader title={name}>
        <IconButton
          icon="open-outline"
          label={t('chat.openInBrowser')}
          onPress={() => systemLinks.openUrl(url)}
        />
      </StackHeader>
      <OfflineBanner message={t('common.needsConnection')} />
      <PdfPreview key={url} uri={url} />
    </Screen>
  );
}
