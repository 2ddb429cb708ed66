import { useTranslation } from 'react-i18next';
import { BerthSummary } from '../../components/berths/BerthSummary';
import { FittingBoatsSection } from '../../components/berths/FittingBoatsSection';
import { ListerPanel } from '../../components/marketplace/ListerPanel';
import { Screen, ScreenContent, StackHeader } from '../../components/ui';
import { berthSchema, getBerthTitle } from '../../domain/berth';
import type { ScreenProps } from '../../navigation/routes';
import { SharedRecordLoader } from './SharedRecordLoader';

export function SharedBerthScreen({ route }: ScreenProps<'SharedBerth'>) {
  const { t } = useTranslation();
  return (
    <SharedRecordLoader
      collection="berths"
      id={route.params.berthId}
      schema={berthSchema}
      renderScreen={berth => (
        <Screen>
          <StackHeader title={t('marketplace.title')} />
          <ScreenContent>
            <BerthSummary berth={berth} />
            <ListerPanel collection="berths" id={berth.id} title={getBerthTitle(berth)} />
            <FittingBoatsSection berth={berth} />
          </ScreenContent>
        </Screen>
      )}
    />
  );
}
