export { PendingScreen as default } from '@/features/account';
