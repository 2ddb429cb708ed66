import { DiscardGuard, Form } from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { useSession } from '../../context/SessionContext';
import { EMPTY_BOAT_INPUT, type BoatInput } from '../../domain/boat';
import { boatFormSchema, createBoatFormValues } from '../../domain/boatForm';
import { useEditedRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { createBoat, updateBoat } from '../../services/boats';
import { BoatEditorSteps } from './editor/BoatEditorSteps';

export function BoatEditorScreen({ route, navigation }: ScreenProps<'BoatEditor'>) {
  const { boatId } = route.params;
  const session = useSession();
  const boat = useEditedRecord('boats', boatId);
  if (boatId && !boat) return <MissingRecordScreen collection="boats" />;

  async function saveAndClose(input: BoatInput) {
    if (boat) {
      await updateBoat(session, boat, input);
      navigation.goBack();
    } else {
      navigation.replace('BoatDetail', { boatId: await createBoat(session, input) });
    }
  }

  return (
    <Form
      schema={boatFormSchema}
      initialValues={createBoatFormValues(boat ?? EMPTY_BOAT_INPUT)}
      onSubmit={saveAndClose}
    >
      <DiscardGuard />
      <BoatEditorSteps boatId={boatId} />
    </Form>
  );
}
