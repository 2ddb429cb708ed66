import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { EmptyState, ScreenList, SectionLoadState } from '../../components/ui';
import type { SpecProposal } from '../../domain/encyclopaedia';
import { spacing } from '../../theme/tokens';
import { ProposalRow } from './ProposalRow';
import type { useSpecProposals } from './useSpecProposals';

interface ProposalListProps extends ReturnType<typeof useSpecProposals> {
  onSelect: (proposal: SpecProposal) => void;
}

export function ProposalList({ proposals, status, reload, onSelect }: ProposalListProps) {
  const { t } = useTranslation();
  const isIncomplete = status === 'loading' || status === 'error';
  return (
    <>
      <OfflineBanner message={t('boats.encyclopaediaOffline')} />
      {proposals.length === 0 && !isIncomplete ? (
        <EmptyState
          icon="search-outline"
          title={t('common.noResultsTitle')}
          message={t('boats.noModelMessage')}
        />
      ) : (
        <ScreenList
          data={proposals}
          keyExtractor={({ source, id }) => `${source}/${id}`}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => <ProposalRow proposal={item} onPress={() => onSelect(item)} />}
          ListFooterComponent={
            isIncomplete ? <SectionLoadState status={status} onRetry={reload} /> : null
          }
          ListFooterComponentStyle={styles.footer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
