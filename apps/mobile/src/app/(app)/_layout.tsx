export { AppFrame as default } from '../../features/frame/app-frame';
export { CrashScreen as ErrorBoundary } from '../../features/frame/crash-screen';
