import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen, TextField } from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { longTextInput } from '../../domain/fields';
import { useEditedRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { logActivity, updateActivityText } from '../../services/activities';

const noteSchema = z.object({ text: longTextInput.min(1) });
const outcomeSchema = z.object({ text: longTextInput });

export function NoteEditorScreen({ route: { params }, navigation }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const contact = useEditedRecord('contacts', params.contactId);
  const activity = useEditedRecord('activities', params.activityId);
  if (!contact) return <MissingRecordScreen collection="contacts" />;
  if (params.activityId && !activity) return <MissingRecordScreen collection="activities" />;

  const isCall = activity?.type === 'call';
  return (
    <FormScreen
      title={contact.name}
      schema={isCall ? outcomeSchema : noteSchema}
      initialValues={{ text: activity?.text ?? '' }}
      onSubmit={async ({ text }) => {
        if (activity) await updateActivityText(session, contact, activity, text);
        else await logActivity(session, contact, 'note', text);
        showToast(t('contacts.noteSaved'));
        navigation.goBack();
      }}
    >
      <TextField
        name="text"
        label={t(isCall ? 'contacts.callOutcome' : 'contacts.activity.note')}
        hint={t('contacts.noteHint')}
        autoCapitalize="sentences"
        autoFocus
        multiline
      />
    </FormScreen>
  );
}
