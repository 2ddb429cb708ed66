export type ContactsRoutes = {
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string };
  /** With `activityId`, edits that note or the outcome of that call. */
  NoteEditor: { contactId: string; activityId?: string };
};
