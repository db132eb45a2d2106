export { LoginScreen } from './login-screen';
export { PendingScreen } from './pending-screen';
export { ResetPasswordScreen } from './reset-password-screen';
export { SignUpScreen } from './sign-up-screen';
