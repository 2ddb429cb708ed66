import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatField } from '../../components/boats/BoatPicker';
import { PreviewSection } from '../../components/sections/PreviewSection';
import {
  CheckboxField,
  EmailField,
  FormScreen,
  MultiChoiceField,
  TextField,
} from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { Badge, Banner, Stack } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { boatTypeSchema } from '../../domain/boat';
import { EMPTY_VISITOR_INPUT, visitorInputSchema, type VisitorInput } from '../../domain/showVisit';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { registerVisitor } from '../../services/shows';
import { ReturningVisitor } from './ReturningVisitor';
import { useShowVisits } from './useShowVisits';
import { VisitorRow } from './VisitorRow';

export function ReceptionDeskScreen({
  route: {
    params: { showId },
  },
}: ScreenProps<'ReceptionDesk'>) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const show = useRecord('shows', showId);
  const visits = useShowVisits(showId);
  // As the form's key, it gives each visitor an empty form with the name field focused.
  const [previousVisitId, setPreviousVisitId] = useState<string>();
  if (!show) return <MissingRecordScreen collection="shows" />;

  async function saveVisitor(visitor: VisitorInput) {
    setPreviousVisitId(await registerVisitor(session, showId, visitor));
    showToast(t('shows.visitorSaved', { name: visitor.name }));
  }

  return (
    <FormScreen
      key={previousVisitId}
      title={show.name}
      submitLabel={t('shows.saveVisitor')}
      headerControls={<Badge tone="primary" icon="people-outline" label={String(visits.length)} />}
      schema={visitorInputSchema}
      initialValues={EMPTY_VISITOR_INPUT}
      onSubmit={saveVisitor}
    >
      <Stack gap="md">
        {!isOnline && (
          <Banner tone="warning" icon="cloud-offline-outline" message={t('shows.deskOffline')} />
        )}
        <TextField
          name="name"
          label={t('contacts.name')}
          icon="person-outline"
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
        />
        <ReturningVisitor />
        <TextField
          name="phone"
          label={t('contacts.label.phones')}
          icon="call-outline"
          inputMode="tel"
          autoComplete="off"
        />
        <EmailField name="email" label={t('contacts.label.emails')} autoComplete="off" />
        <MultiChoiceField
          name="boatTypes"
          label={t('shows.interests')}
          options={boatTypeSchema.options}
          getLabel={type => t(`boats.type.${type}`)}
        />
        <BoatField name="boatId" label={t('shows.boatOfInterest')} isOptional />
        <CheckboxField name="hasMarketingConsent" label={t('shows.consent')} />
      </Stack>
      {visits.length > 0 && (
        <PreviewSection
          title={t('shows.visitors')}
          items={visits}
          previewCount={5}
          getKey={visit => visit.id}
          renderRow={visit => <VisitorRow visit={visit} />}
        />
      )}
    </FormScreen>
  );
}
