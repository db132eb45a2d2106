export { AdminLayout as default } from '@/features/frame';
