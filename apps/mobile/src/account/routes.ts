export type AccountRouteParams = {
  ProfileSetup: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Devices: undefined;
  ExportData: undefined;
  DataHandling: undefined;
  DeleteAccount: undefined;
  AccountDeleted: undefined;
};
