export { AppFrame as default } from '../../features/frame/app-frame';
