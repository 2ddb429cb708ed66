import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, MultiChoiceField, TextField } from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { useSession } from '../../context/SessionContext';
import { showInputSchema, type ShowInput } from '../../domain/show';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useEditedRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { createShow, updateShow } from '../../services/shows';

export function ShowEditorScreen({ route, navigation }: ScreenProps<'ShowEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const namesByUserId = new Map(useActiveMembers().map(({ id, name }) => [id, name]));
  const show = useEditedRecord('shows', route.params.showId);
  if (route.params.showId && !show) return <MissingRecordScreen collection="shows" />;

  async function saveShow(input: ShowInput) {
    if (show) {
      await updateShow(session, show, input);
      navigation.goBack();
    } else {
      navigation.replace('ShowDetail', { showId: await createShow(session, input) });
    }
  }

  return (
    <FormScreen
      title={t(show ? 'shows.editShow' : 'shows.newShow')}
      schema={showInputSchema}
      initialValues={
        show ?? {
          name: '',
          venue: '',
          stand: '',
          startDate: today,
          endDate: today,
          staffIds: [session.userId],
        }
      }
      onSubmit={saveShow}
    >
      <TextField name="name" label={t('shows.name')} icon="flag-outline" autoCapitalize="words" />
      <TextField
        name="venue"
        label={t('shows.venue')}
        icon="location-outline"
        autoCapitalize="words"
      />
      <TextField name="stand" label={t('shows.stand')} icon="storefront-outline" />
      <DateField name="startDate" label={t('shows.startDate')} />
      <DateField name="endDate" label={t('shows.endDate')} />
      <MultiChoiceField
        name="staffIds"
        label={t('shows.staff')}
        options={[...namesByUserId.keys()]}
        getLabel={userId => namesByUserId.get(userId) ?? ''}
      />
    </FormScreen>
  );
}
