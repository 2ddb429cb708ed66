import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySection } from '../../components/sections/EmptySection';
import { OutcomeBanner } from '../../components/contacts/OutcomeBanner';
import { Banner, Button, RowGroup, Section, SectionLoadState } from '../../components/ui';
import { SuggestionRow } from './SuggestionRow';
import { useCallSuggestions } from './useCallSuggestions';

const PREVIEW_COUNT = 3;

export function SuggestionsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { suggestions, status, reload } = useCallSuggestions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [loggedActivityId, setLoggedActivityId] = useState<string | null>(null);

  if (!suggestions) {
    return (
      <Section title={t('today.suggestions')}>
        {status !== 'loaded' && <SectionLoadState status={status} onRetry={reload} />}
      </Section>
    );
  }

  const link = {
    label: isExpanded ? t('today.showFewer') : t('common.showAll', { total: suggestions.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('today.suggestions')}
      link={suggestions.length > PREVIEW_COUNT ? link : undefined}
    >
      <OutcomeBanner activityId={loggedActivityId} />
      {status === 'error' && (
        <Banner
          tone="warning"
          message={t('today.refreshFailed')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {suggestions.length > 0 ? (
        <RowGroup>
          {suggestions.slice(0, isExpanded ? undefined : PREVIEW_COUNT).map(row => (
            <SuggestionRow key={row.contact.id} {...row} onLogged={setLoggedActivityId} />
          ))}
        </RowGroup>
      ) : (
        <>
          <EmptySection icon="call-outline" message={t('today.noSuggestions')} />
          <Button
            variant="secondary"
            icon="add"
            label={t('contacts.addContact')}
            onPress={() => navigation.navigate('ContactEditor', {})}
          />
        </>
      )}
    </Section>
  );
}
