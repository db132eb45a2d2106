export { RoutesScreen as default } from '@/features/routes';
