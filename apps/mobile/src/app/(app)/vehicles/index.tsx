export { VehicleListScreen as default } from '../../../features/vehicle-list/vehicle-list-screen';
