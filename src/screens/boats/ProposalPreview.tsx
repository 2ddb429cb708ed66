import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SpecSection, useSpecFormatter } from '../../components/boats/BoatSpecPanels';
import { Banner, Button, RowGroup, ScreenContent, ScreenToolbar } from '../../components/ui';
import { planSpecFill, type ModelSpecs, type SpecProposal } from '../../domain/encyclopaedia';
import { spacing } from '../../theme/tokens';
import { ProposalRow } from './ProposalRow';

interface ProposalPreviewProps {
  proposal: SpecProposal;
  currentSpecs: ModelSpecs;
  onFill: (changes: Partial<ModelSpecs>) => Promise<void>;
  onBack: () => void;
}

export function ProposalPreview({ proposal, currentSpecs, onFill, onBack }: ProposalPreviewProps) {
  const { t } = useTranslation();
  const formatSpec = useSpecFormatter();
  const { filledFields, keptFields, changes } = planSpecFill(currentSpecs, proposal.specs);
  return (
    <>
      <ScreenContent>
        <RowGroup>
          <ProposalRow proposal={proposal} />
        </RowGroup>
        {filledFields.length === 0 && <Banner tone="info" message={t('boats.nothingToFill')} />}
        <SpecSection
          title={t('boats.willBeFilled')}
          specs={filledFields.map(field => formatSpec(changes, field))}
        />
        <SpecSection
          title={t('boats.willBeKept')}
          specs={keptFields.map(field => formatSpec(currentSpecs, field))}
        />
      </ScreenContent>
      <Divider bold style={styles.divider} />
      <ScreenToolbar>
        {filledFields.length > 0 && (
          <Button
            label={t('boats.fillFieldCount', { count: filledFields.length })}
            onPress={() => onFill(changes)}
          />
        )}
        <Button variant="link" label={t('boats.backToResults')} onPress={onBack} />
      </ScreenToolbar>
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginBottom: spacing.md } });
