import { SignInScreen } from '../../screens/account/SignInScreen';
import type { ScreenLoaders } from '../routes';

export type AccountRoutes = {
  SignIn: undefined;
  Register: { email: string };
  CompleteRegistration: undefined;
  ResetPassword: { email: string };
  RequestSignInCode: { email: string };
  EnterSignInCode: { email: string };
  EditProfile: undefined;
  PrivacyNotice: undefined;
  About: undefined;
  Feedback: undefined;
  StaffMembers: undefined;
  StaffInbox: undefined;
};

export const accountScreens: ScreenLoaders<AccountRoutes> = {
  SignIn: () => SignInScreen,
};
