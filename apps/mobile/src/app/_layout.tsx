export { RootLayout as default, Crashed as ErrorBoundary } from '@/features/frame';
