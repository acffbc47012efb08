import Flag from 'lucide-react-native/icons/flag';
import LandPlot from 'lucide-react-native/icons/land-plot';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scooter from 'lucide-react-native/icons/scooter';
import UsersRound from 'lucide-react-native/icons/users-round';

export const kindIcons = {
  vehicles: Scooter,
  zones: LandPlot,
  staff: UsersRound,
  reports: Flag,
  tasks: ListChecks,
};
