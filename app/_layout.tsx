export { CrashScreen as ErrorBoundary } from '@/root/CrashScreen';
export { RootLayout as default } from '@/root/RootLayout';
