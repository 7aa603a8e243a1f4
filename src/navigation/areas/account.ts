import { AboutScreen } from '../../screens/account/AboutScreen';
import { CompleteRegistrationScreen } from '../../screens/account/CompleteRegistrationScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { EnterSignInCodeScreen } from '../../screens/account/EnterSignInCodeScreen';
import { FeedbackScreen } from '../../screens/account/FeedbackScreen';
import { PrivacyNoticeScreen } from '../../screens/account/PrivacyNoticeScreen';
import { RegisterScreen } from '../../screens/account/RegisterScreen';
import { RequestSignInCodeScreen } from '../../screens/account/RequestSignInCodeScreen';
import { ResetPasswordScreen } from '../../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { StaffInboxScreen } from '../../screens/account/staff/StaffInboxScreen';
import { StaffMembersScreen } from '../../screens/account/staff/StaffMembersScreen';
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
  Register: () => RegisterScreen,
  CompleteRegistration: () => CompleteRegistrationScreen,
  ResetPassword: () => ResetPasswordScreen,
  RequestSignInCode: () => RequestSignInCodeScreen,
  EnterSignInCode: () => EnterSignInCodeScreen,
  EditProfile: () => EditProfileScreen,
  PrivacyNotice: () => PrivacyNoticeScreen,
  About: () => AboutScreen,
  Feedback: () => FeedbackScreen,
  StaffMembers: () => StaffMembersScreen,
  StaffInbox: () => StaffInboxScreen,
};
