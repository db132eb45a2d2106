export { StaffLayout as default } from '@/features/frame';
