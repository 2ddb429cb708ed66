import { useTranslation } from 'react-i18next';
import { Button, ScreenContent, ScreenFooter, Section, Stack } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import type { Action } from '../../hooks/useAction';
import type { ImportDraft } from '../../services/imports';
import { CountTiles } from './CountTiles';
import { PreviewCard } from './PreviewCard';

export function PreviewStep({
  draft: { request, preview },
  onStart,
}: {
  draft: ImportDraft;
  onStart: Action;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <ScreenContent>
        <CountTiles
          recordType={request.recordType}
          counts={preview}
          createdLabel={t('imports.count.new')}
        />
        <Section title={t('imports.previewTitle')}>
          <Stack gap="md">
            {preview.entries.map(entry => (
              <PreviewCard key={entry.rowNumber} entry={entry} />
            ))}
          </Stack>
        </Section>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(preview.createdCount > 0 ? 'imports.start' : 'imports.showReport')}
          disabled={!isOnline}
          onPress={onStart}
        />
      </ScreenFooter>
    </>
  );
}
