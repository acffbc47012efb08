export { AddVehiclesScreen as default } from '../../../../features/batches/add-vehicles-screen';
