import type { ShiftPlan, ShiftStop } from '@fleet/domain/shift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ChoiceList, type Choice } from '../../ui/choice-list';
import { IconTile } from '../../ui/icon-tile';
import { Panel } from '../../ui/panel';
import { Sheet } from '../../ui/sheet';
import { useTheme } from '../../ui/theme';
import { CrewMark } from './crew-mark';
import { crewOf } from './draft';
import { VisitRow } from './visit-row';

interface Props {
  plan: ShiftPlan;
  stop: ShiftStop;
  onMove: (stop: ShiftStop, staffId: string | null) => void;
  onClose: () => void;
}

export function MoveSheet({ plan, stop, onMove, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('shift.move', { code: stop.qrCode });
  const options: Choice<string | null>[] = [
    ...plan.routes.map(({ staffId, name, stops, capacity }, crew) => ({
      value: staffId,
      label: name,
      hint: t('shift.filled', { taken: stops.length, capacity }),
      leading: <CrewMark crew={crew} name={name} />,
    })),
    {
      value: null,
      label: t('shift.leaveOut'),
      leading: <IconTile icon={Hourglass} fill={colors.sunken} onFill={colors.inkMuted} />,
    },
  ];

  return (
    <Sheet open title={title} onClose={onClose}>
      <Panel flush>
        <VisitRow visit={stop} />
      </Panel>
      <ChoiceList
        label={title}
        options={options}
        value={crewOf(plan, stop)}
        onChange={(staffId) => {
          onMove(stop, staffId);
          onClose();
        }}
      />
    </Sheet>
  );
}
