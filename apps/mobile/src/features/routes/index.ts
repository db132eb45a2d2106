export { RoutesScreen } from './routes-screen';
