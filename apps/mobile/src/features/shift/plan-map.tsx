import type { ShiftStop } from '@fleet/domain/shift';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { viewAround, type MapTarget } from '../../map/camera';
import { featureCollection, pointFeature } from '../../map/features';
import { mapFont } from '../../map/map-font';
import { MapLayer, MapSource } from '../../map/map-layer';
import { MapView, type MapHandle } from '../../map/map-view';
import { useTheme } from '../../ui/theme';
import { CrewLine } from './crew-line';
import { useCrewColors } from './crew-mark';
import { allStops, type Draft, type DraftRoute } from './draft';

interface Props {
  draft: Draft;
  /** This crew's route stands out, and fills the map. */
  openedId: string | undefined;
  onOpen: (staffId: string) => void;
  onChoose: (stop: ShiftStop | undefined) => void;
}

const largeFromZoom = 11.5;
const numberedFromZoom = 13;

export function PlanMap({ draft, openedId, onOpen, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const colorOf = useCrewColors();
  const isShown = ({ staffId }: DraftRoute) => (openedId ?? staffId) === staffId;

  const map = useRef<MapHandle>(null);
  const [initialView] = useState(() => viewOf(draft.routes));
  const fit = useEffectEvent(() => map.current?.show(viewOf(draft.routes.filter(isShown))));
  useEffect(() => fit(), [openedId]);

  const dot = (stop: ShiftStop, color: string, number = '') =>
    pointFeature(stop, { id: stop.vehicleId, color, number, scale: number ? 1 : 0.6 });
  const dots = featureCollection([
    ...draft.waiting.map((stop) => dot(stop, colors.outline)),
    ...draft.routes.flatMap((route, crew) =>
      route.stops.map((stop, at) => dot(stop, colorOf(crew), isShown(route) ? `${at + 1}` : '')),
    ),
  ]);

  return (
    <MapView ref={map} label={t('shift.mapLabel')} initialView={initialView}>
      {draft.routes.map(
        (route, crew) =>
          isShown(route) && (
            <CrewLine key={route.staffId} route={route} crew={crew} onOpen={onOpen} />
          ),
      )}
      <MapSource id="stops" data={dots}>
        <MapLayer
          id="stops"
          level="points"
          type="circle"
          paint={{
            'circle-radius': [
              'step',
              ['zoom'],
              ['*', ['get', 'scale'], 3.5],
              largeFromZoom,
              ['*', ['get', 'scale'], 6],
              numberedFromZoom,
              ['*', ['get', 'scale'], 11],
            ],
            'circle-color': ['get', 'color'],
            'circle-stroke-color': colors.surface,
            'circle-stroke-width': ['step', ['zoom'], 0.5, largeFromZoom, 1.5],
          }}
          onPress={({ properties }) =>
            onChoose(allStops(draft).find(({ vehicleId }) => vehicleId === properties?.id))
          }
        />
      </MapSource>
      <MapSource id="stop-numbers" data={dots}>
        <MapLayer
          id="stop-numbers"
          level="labels"
          type="symbol"
          minzoom={numberedFromZoom}
          layout={{ 'text-font': mapFont, 'text-field': ['get', 'number'], 'text-size': 12 }}
          paint={{ 'text-color': colors.onFill }}
        />
      </MapSource>
    </MapView>
  );
}

function viewOf(routes: DraftRoute[]): MapTarget {
  return viewAround(routes.flatMap(({ start, stops }) => [start, ...stops]));
}
