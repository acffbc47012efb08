export { ZoneScreen as default } from '../../../features/zones/zone-screen';
