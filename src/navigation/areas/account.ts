// Owner: account
import type { ScreenLoaders } from '../routes';

export type AccountRoutes = {
  SignIn: undefined;
  PrivacyNotice: undefined;
  Feedback: undefined;
  StaffMembers: undefined;
  StaffInbox: undefined;
};

export const accountScreens: ScreenLoaders<AccountRoutes> = {};
