export { NewBatchScreen as default } from '../../../features/batches/new-batch-screen';
