import type { ShiftStop } from '@fleet/domain/shift';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { viewAround, type MapTarget } from '../../map/camera';
import { MapView, type MapHandle } from '../../map/map-view';
import { CrewLine } from './crew-line';
import type { Draft, DraftRoute } from './draft';
import { StopLayers } from './stop-layers';

interface Props {
  draft: Draft;
  /** This crew's route stands out, and fills the map. */
  openedId: string | undefined;
  onOpen: (staffId: string) => void;
  onChoose: (stop: ShiftStop | undefined) => void;
}

export function PlanMap({ draft, openedId, onOpen, onChoose }: Props) {
  const { t } = useTranslation();
  const isShown = ({ staffId }: DraftRoute) => (openedId ?? staffId) === staffId;

  const map = useRef<MapHandle>(null);
  const [initialView] = useState(() => viewOf(draft.routes));
  const fit = useEffectEvent(() => map.current?.show(viewOf(draft.routes.filter(isShown))));
  useEffect(() => fit(), [openedId]);

  return (
    <MapView ref={map} label={t('shift.mapLabel')} initialView={initialView}>
      {draft.routes.map(
        (route, crew) =>
          isShown(route) && (
            <CrewLine key={route.staffId} route={route} crew={crew} onOpen={onOpen} />
          ),
      )}
      <StopLayers draft={draft} shown={draft.routes.filter(isShown)} onChoose={onChoose} />
    </MapView>
  );
}

function viewOf(routes: DraftRoute[]): MapTarget {
  return viewAround(routes.flatMap(({ start, stops }) => [start, ...stops]));
}
