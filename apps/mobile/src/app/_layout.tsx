export { RootLayout as default } from '../features/root/root-layout';
