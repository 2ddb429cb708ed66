export type SettingsRoutes = {
  Settings: undefined;
  Profile: undefined;
  PasswordEditor: undefined;
  PendingEdits: undefined;
  CompanyEditor: undefined;
  MemberList: undefined;
  MemberDetail: { userId: string };
};
