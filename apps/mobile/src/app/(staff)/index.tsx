export { FirstScreen as default } from '@/features/frame';
