export { RegisterScreen as default } from '../../../../features/registry/register-screen';
