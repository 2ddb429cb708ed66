export type DealsRoutes = {
  CardDetail: { cardId: string };
  /** Without `cardId`, the other ids prefill a new card. */
  CardEditor: {
    cardId?: string;
    boardId?: string;
    columnId?: string;
    contactId?: string;
    boatId?: string;
  };
  BoardList: undefined;
  BoardEditor: { boardId?: string };
};
