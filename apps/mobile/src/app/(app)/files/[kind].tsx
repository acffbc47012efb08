export { ImportScreen as default } from '../../../features/files/import-screen';
