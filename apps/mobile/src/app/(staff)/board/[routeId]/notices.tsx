export { RouteLogScreen as default } from '@/features/notices';
