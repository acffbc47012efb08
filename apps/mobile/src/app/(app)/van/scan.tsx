export { MoveScreen as default } from '../../../features/van/move-screen';
