export { TabsFrame as default } from '../../../features/frame/tabs-frame';
