export { RegistryScreen as default } from '../../../../features/registry/registry-screen';
