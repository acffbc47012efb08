export { refusalMessages as refusals } from '@fleet/domain/refusals/index';
