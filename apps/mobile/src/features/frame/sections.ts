import type { Role } from '@fleet/domain/staff';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import LandPlot from 'lucide-react-native/icons/land-plot';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Network from 'lucide-react-native/icons/network';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Scooter from 'lucide-react-native/icons/scooter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Split from 'lucide-react-native/icons/split';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ComponentType } from 'react';
import { QueueCount } from '../../parts/queue-count';
import { MyTaskCount, UnreadCount } from '../../parts/work/counts';

export interface Section {
  href: `/${string}`;
  label: Extract<ParseKeys, `common.section.${string}`>;
  icon: LucideIcon;
  /** Who sees it. The default is everyone. */
  roles?: readonly Role[];
  /** Draws a `CountBadge` of what is waiting there. */
  Count?: ComponentType;
}

/** On a phone, these are the tabs. */
export const mainSections: readonly Section[] = [
  { href: '/', label: 'common.section.map', icon: MapIcon },
  { href: '/tasks', label: 'common.section.tasks', icon: ListChecks, Count: MyTaskCount },
  { href: '/scan', label: 'common.section.scan', icon: ScanQrCode },
  { href: '/route', label: 'common.section.route', icon: Route },
];

const leaders: Role[] = ['lead', 'admin'];

const groupNames = ['work', 'manage', 'personal'] as const;

/** On a phone, these are under More. */
const groups: Record<(typeof groupNames)[number], readonly Section[]> = {
  work: [
    { href: '/shift', label: 'common.section.shift', icon: Split, roles: leaders },
    { href: '/van', label: 'common.section.van', icon: Truck },
    { href: '/batches', label: 'common.section.batches', icon: Boxes },
    { href: '/follow-up', label: 'common.section.followUp', icon: ClipboardCheck, roles: leaders },
    { href: '/reports', label: 'common.section.reports', icon: Flag },
    { href: '/vehicles', label: 'common.section.vehicles', icon: Scooter },
    { href: '/stats', label: 'common.section.stats', icon: ChartColumn },
    { href: '/files', label: 'common.section.exports', icon: FileSpreadsheet, roles: ['operator'] },
  ],
  manage: [
    { href: '/rules', label: 'common.section.rules', icon: Workflow, roles: leaders },
    { href: '/zones', label: 'common.section.zones', icon: LandPlot, roles: leaders },
    { href: '/units', label: 'common.section.units', icon: Network, roles: leaders },
    { href: '/admin/staff', label: 'common.section.staff', icon: UsersRound, roles: leaders },
    { href: '/admin/vehicles', label: 'common.section.registry', icon: QrCode, roles: ['admin'] },
    { href: '/files', label: 'common.section.files', icon: FileSpreadsheet, roles: leaders },
    { href: '/admin/audit', label: 'common.section.audit', icon: ScrollText, roles: ['admin'] },
  ],
  personal: [
    { href: '/inbox', label: 'common.section.inbox', icon: Inbox, Count: UnreadCount },
    { href: '/queue', label: 'common.section.queue', icon: CloudUpload, Count: QueueCount },
    { href: '/profile', label: 'common.section.profile', icon: UserRound },
  ],
};

export function sectionGroupsFor(role: Role) {
  return groupNames
    .map((name) => ({
      name,
      sections: groups[name].filter(({ roles }) => roles?.includes(role) ?? true),
    }))
    .filter(({ sections }) => sections.length > 0);
}
