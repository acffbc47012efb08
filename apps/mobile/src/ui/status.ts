import type { VehicleStatus, VehicleType } from '@fleet/domain/vehicle';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import Scooter from 'lucide-react-native/icons/scooter';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

function look(status: VehicleStatus, icon: LucideIcon, fill: string, onFill = '#FFFFFF') {
  return { label: `common.status.${status}` as const, icon, fill, onFill };
}

/** The one table behind pins, chips, lists and charts. It is the same by day and by night. */
export const statusLook: Record<VehicleStatus, ReturnType<typeof look>> = {
  available: look('available', Check, '#15803D'),
  in_use: look('in_use', Navigation, '#1D63D8'),
  low_battery: look('low_battery', BatteryLow, '#F5C518', '#1F1800'),
  needs_charging: look('needs_charging', Zap, '#D1281F'),
  needs_maintenance: look('needs_maintenance', TriangleAlert, '#B81F7E'),
  in_maintenance: look('in_maintenance', Wrench, '#7040CF'),
  to_collect: look('to_collect', Package, '#8A5A22'),
  collected: look('collected', Truck, '#0B7285'),
  out_of_service: look('out_of_service', Ban, '#22292B'),
};

/** A vehicle that is offline keeps its icon, in white, on this grey. */
export const offlineFill = '#76858A';

/** Around a status fill, it keeps black and brown visible at night. */
export const statusRim = '#FFFFFF40';

export const vehicleTypeIcons: Record<VehicleType, LucideIcon> = {
  scooter: Scooter,
  bicycle: Bike,
};
