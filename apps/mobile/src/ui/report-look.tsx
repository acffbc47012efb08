import type { IssueReport, ReportCategory, ReportStatus, Severity } from '@fleet/domain/report';
import type { LucideIcon } from 'lucide-react-native';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Hammer from 'lucide-react-native/icons/hammer';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';
import { IconTile } from './icon-tile';
import { tones, useTheme, type Tone } from './theme';

export const categoryIcons: Record<ReportCategory, LucideIcon> = {
  brake: Disc3,
  tyre: LifeBuoy,
  lights: Lightbulb,
  body_damage: Hammer,
  display: Gauge,
  battery: BatteryWarning,
  other: Ellipsis,
};

interface Look {
  tone: Tone;
  icon: LucideIcon;
}

export const severityLook: Record<Severity, Look> = {
  low: { tone: 'neutral', icon: Info },
  medium: { tone: 'caution', icon: CircleAlert },
  high: { tone: 'danger', icon: TriangleAlert },
};

export const reportStatusLook: Record<ReportStatus, Look> = {
  open: { tone: 'neutral', icon: CircleDot },
  in_progress: { tone: 'accent', icon: Wrench },
  resolved: { tone: 'good', icon: Check },
};

export function SeverityBadge({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return <Badge label={t(`reports.severity.${severity}`)} {...severityLook[severity]} />;
}

export function ReportStatusBadge({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`reports.status.${status}`)} {...reportStatusLook[status]} />;
}

/** The category's icon in the severity's colour. */
export function ReportMark({ category, severity }: Pick<IssueReport, 'category' | 'severity'>) {
  const { colors } = useTheme();
  const { ink, wash } = tones[severityLook[severity].tone];
  return <IconTile icon={categoryIcons[category]} fill={colors[wash]} onFill={colors[ink]} />;
}
