export { DeleteAccountScreen } from './delete-account-screen';
export { PendingScreen } from './pending-screen';
export { PrivacyScreen } from './privacy-screen';
export { ResetPasswordScreen } from './reset-password-screen';
export { SignUpScreen } from './sign-up-screen';
