export { CorrectScreen as default } from '../../../../features/registry/correct-screen';
