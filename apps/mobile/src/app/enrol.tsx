export { EnrolScreen as default } from '../features/sign-in/enrol-screen';
