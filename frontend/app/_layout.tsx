export { RootLayout as default } from '@/domains/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/domains/shell/CrashScreen';
