export { VanScreen as default } from '../../../features/van/van-screen';
