export type ContactsRoutes = {
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string };
};
