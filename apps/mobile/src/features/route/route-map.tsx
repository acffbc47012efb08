import { decodeLine } from '@fleet/domain/route';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { viewAround, type MapTarget } from '../../map/camera';
import { MyPositionLayer } from '../../map/layers/my-position-layer';
import { MapView, type MapHandle } from '../../map/map-view';
import type { Fix } from '../../ports';
import type { LiveStop } from '../../sync/route/active-route';
import { RouteLine } from './route-line';
import { StopMarkers } from './stop-markers';

interface Props {
  stops: LiveStop[];
  position: Fix | null;
  onChoose: (vehicleId: string) => void;
}

export function RouteMap({ stops, position, onChoose }: Props) {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const [initialView] = useState(() => viewOf(stops));
  const showAll = useEffectEvent(() => map.current?.show(viewOf(stops)));
  // The same list until a leg changes, though every fix and report renders the map again.
  const legs = useShallow((all: LiveStop[]) => all.map(({ leg }) => leg))(stops);
  useEffect(() => showAll(), [legs]);

  return (
    <MapView ref={map} label={t('route.mapLabel')} initialView={initialView}>
      <RouteLine legs={legs} />
      <MyPositionLayer fix={position} />
      <StopMarkers stops={stops} onChoose={onChoose} />
    </MapView>
  );
}

function viewOf(stops: LiveStop[]): MapTarget {
  return viewAround(stops.flatMap(({ leg }) => decodeLine(leg.polyline)));
}
