import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, EmptyState, ScreenToolbar, SearchField } from '../../components/ui';
import { useToast } from '../../context/FeedbackContext';
import { getBoatTitle } from '../../domain/boat';
import type { ModelSpecs, SpecProposal } from '../../domain/encyclopaedia';
import { ProposalList } from './ProposalList';
import { ProposalPreview } from './ProposalPreview';
import { useSpecProposals } from './useSpecProposals';

interface EncyclopaediaSheetProps {
  /** Undefined for a boat that is not saved yet. */
  boatId: string | undefined;
  currentSpecs: ModelSpecs;
  /** Receives only fields that are empty in `currentSpecs`. */
  onFill: (changes: Partial<ModelSpecs>) => unknown;
  onClose: () => void;
}

/** Searches for a model, then previews what it would fill. It is open while it is mounted. */
export function EncyclopaediaSheet({
  boatId,
  currentSpecs,
  onFill,
  onClose,
}: EncyclopaediaSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [query, setQuery] = useState(getBoatTitle(currentSpecs));
  const [proposal, setProposal] = useState<SpecProposal | null>(null);
  const search = useSpecProposals(query, boatId);

  async function fillAndClose(changes: Partial<ModelSpecs>) {
    await onFill(changes);
    onClose();
    showToast(t('boats.specsFilled'));
  }

  return (
    <BottomSheet isOpen isTall title={t('boats.encyclopaedia')} onClose={onClose}>
      {proposal ? (
        <ProposalPreview
          proposal={proposal}
          currentSpecs={currentSpecs}
          onFill={fillAndClose}
          onBack={() => setProposal(null)}
        />
      ) : (
        <>
          <ScreenToolbar>
            <SearchField
              initialQuery={query}
              placeholder={t('boats.makeAndModel')}
              onChangeQuery={setQuery}
            />
          </ScreenToolbar>
          {query.trim() === '' ? (
            <EmptyState
              icon="book-outline"
              title={t('boats.findModelTitle')}
              message={t('boats.findModelMessage')}
            />
          ) : (
            <ProposalList {...search} onSelect={setProposal} />
          )}
        </>
      )}
    </BottomSheet>
  );
}
