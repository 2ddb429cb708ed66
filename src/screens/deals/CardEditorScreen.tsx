import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BoatField } from '../../components/boats/BoatPicker';
import { ContactField } from '../../components/contacts/ContactPicker';
import { ChoiceField, DateField, FormScreen, PriceField, TextField } from '../../components/form';
import { MemberField } from '../../components/members/MemberPicker';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { Screen, StackHeader } from '../../components/ui';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { resolveColumn } from '../../domain/board';
import { getBoatTitle } from '../../domain/boat';
import { cardInputSchema, prioritySchema } from '../../domain/card';
import { useBoards } from '../../hooks/useBoards';
import { useBoat } from '../../hooks/useBoats';
import { useEditedRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { createCard, updateCard } from '../../services/cards';
import { NoBoardState } from './NoBoardState';

const newCardSchema = cardInputSchema.extend({ boardId: z.string() });

function CardFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="title" label={t('deals.title')} autoCapitalize="sentences" />
      <ContactField name="contactId" label={t('deals.contact')} isOptional />
      <BoatField name="boatId" label={t('deals.boat')} isOptional />
      <PriceField name="valueEur" label={t('deals.value')} />
      <DateField name="deadline" label={t('deals.deadline')} isOptional />
      <ChoiceField
        name="priority"
        label={t('deals.priority')}
        options={prioritySchema.options}
        getLabel={priority => t(`deals.priority.${priority}`)}
      />
      <MemberField name="ownerUserId" label={t('deals.owner')} />
    </>
  );
}

function NewCardForm({ route: { params }, navigation }: ScreenProps<'CardEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const boards = useBoards();
  const boat = useBoat(params.boatId);
  const [firstBoard] = boards;
  if (!firstBoard) {
    return (
      <Screen>
        <StackHeader title={t('deals.newDeal')} />
        <NoBoardState />
      </Screen>
    );
  }

  const findBoard = (boardId?: string) => boards.find(({ id }) => id === boardId) ?? firstBoard;
  const initialValues: z.input<typeof newCardSchema> = {
    title: boat ? getBoatTitle(boat) : '',
    contactId: params.contactId ?? null,
    boatId: boat?.id ?? null,
    valueEur: boat?.priceEur ?? null,
    deadline: null,
    priority: 'normal',
    ownerUserId: session.userId,
    boardId: findBoard(params.boardId).id,
  };

  return (
    <FormScreen
      title={t('deals.newDeal')}
      schema={newCardSchema}
      initialValues={initialValues}
      onSubmit={async ({ boardId, ...input }) => {
        const board = findBoard(boardId);
        const column = resolveColumn(board, params.columnId ?? '');
        await createCard(session, board, column.id, input);
        showToast(t('deals.dealAdded', { stage: column.name }));
        navigation.goBack();
      }}
    >
      <CardFields />
      {!params.boardId && boards.length > 1 && (
        <ChoiceField
          name="boardId"
          label={t('deals.board')}
          options={boards.map(({ id }) => id)}
          getLabel={boardId => findBoard(boardId).name}
        />
      )}
    </FormScreen>
  );
}

function ExistingCardForm({ route, navigation }: ScreenProps<'CardEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const card = useEditedRecord('cards', route.params.cardId);
  if (!card) return <MissingRecordScreen collection="cards" />;
  return (
    <FormScreen
      title={t('deals.editDeal')}
      schema={cardInputSchema}
      initialValues={card}
      onSubmit={async input => {
        await updateCard(session, card, input);
        navigation.goBack();
      }}
    >
      <CardFields />
    </FormScreen>
  );
}

export function CardEditorScreen(props: ScreenProps<'CardEditor'>) {
  return props.route.params.cardId ? <ExistingCardForm {...props} /> : <NewCardForm {...props} />;
}
