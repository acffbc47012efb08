export { MoreScreen as default } from '../../../features/frame/more-screen';
