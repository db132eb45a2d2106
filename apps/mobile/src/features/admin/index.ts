export { adminScreen } from './admin-screen';
