import { totalsOf } from '@fleet/domain/route';
import type { ShiftStop } from '@fleet/domain/shift';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { dotted } from '../../i18n/dotted';
import { useLegText } from '../../i18n/use-leg-text';
import { Badge } from '../../ui/badge';
import { EstimateBadge } from '../../ui/estimate-badge';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Inline } from '../../ui/stack';
import { useTheme } from '../../ui/theme';
import { CrewMark, useCrewColors } from './crew-mark';
import type { DraftRoute } from './draft';
import { VisitRow } from './visit-row';

interface Props {
  route: DraftRoute;
  crew: number;
  isOpen: boolean;
  onPress: () => void;
  onChoose: (stop: ShiftStop) => void;
}

export function CrewCard({ route, crew, isOpen, onPress, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const legText = useLegText();
  const look = { fill: useCrewColors()(crew), onFill: colors.onFill };
  const { name, capacity, stops, legs, awaitsRoads } = route;
  const facts = dotted(t('shift.stops', { count: stops.length }), legText(totalsOf(legs)));
  const excess = stops.length - capacity;

  return (
    <Panel flush>
      <Row
        title={name}
        subtitle={stops.length ? facts : t('shift.noStops')}
        leading={<CrewMark crew={crew} name={name} />}
        trailing={
          awaitsRoads && <ActivityIndicator aria-label={t('common.updating')} color={look.fill} />
        }
        isExpanded={isOpen}
        onPress={onPress}
      >
        <Inline wrap gap="xs">
          {excess > 0 && <Badge tone="danger" label={t('shift.overCapacity', { count: excess })} />}
          {!awaitsRoads && <EstimateBadge legs={legs} />}
        </Inline>
      </Row>
      {isOpen &&
        stops.map((stop, index) => (
          <VisitRow
            key={stop.vehicleId}
            visit={stop}
            leading={<Badge look={look} label={`${index + 1}`} />}
            onPress={() => onChoose(stop)}
          />
        ))}
    </Panel>
  );
}
