export { RouteScreen as default } from '../../../features/route/route-screen';
