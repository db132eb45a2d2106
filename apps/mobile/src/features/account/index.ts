export { LoginScreen } from './login-screen';
export { rareScreen } from './rare-screen';
export { SettingsScreen } from './settings-screen';
