import { at } from '@fleet/domain/at';
import type { ShiftStop } from '@fleet/domain/shift';
import { zooms } from '../../map/camera';
import { featureCollection, pointFeature } from '../../map/features';
import { mapFont } from '../../map/map-font';
import { MapLayer, MapSource } from '../../map/map-layer';
import type { FeaturePressHandler } from '../../map/press-targets';
import { useTheme } from '../../ui/theme';
import { clearZooms } from './clear-zooms';
import { useCrewColors } from './crew-mark';
import { allStops, type Draft, type DraftRoute } from './draft';

interface Props {
  draft: Draft;
  /** The routes whose stops have numbers. */
  shown: DraftRoute[];
  onChoose: (stop: ShiftStop | undefined) => void;
}

const largeFromZoom = 11.5;
const numberedFromZoom = 13;
const numberRadius = 11;
const rim = 1.5;

/** Every stop is a dot. It gets its number once that would cover no other. */
export function StopLayers({ draft, shown, onChoose }: Props) {
  const { colors } = useTheme();
  const colorOf = useCrewColors();

  const planned = draft.routes.flatMap((route, crew) =>
    route.stops.map((stop, index) => ({ ...stop, route, color: colorOf(crew), number: index + 1 })),
  );
  const waiting = draft.waiting.map((stop) => ({ ...stop, color: colors.outline }));
  const dots = [...waiting, ...planned].map((stop) =>
    pointFeature(stop, { id: stop.vehicleId, color: stop.color }),
  );

  const numbered = planned.filter(({ route }) => shown.includes(route));
  const numbers = featureCollection(
    clearZooms(numbered, 2 * numberRadius + rim).map((zoom, index) => {
      const stop = at(numbered, index);
      const { vehicleId: id, color, number } = stop;
      const fromZoom = Math.min(Math.max(zoom, numberedFromZoom), zooms.max);
      return pointFeature(stop, { id, color, number: `${number}`, fromZoom });
    }),
  );

  const choose: FeaturePressHandler = ({ properties }) =>
    onChoose(allStops(draft).find(({ vehicleId }) => vehicleId === properties?.id));

  return (
    <>
      <MapSource id="stops" data={featureCollection(dots)}>
        <MapLayer
          id="stops"
          level="points"
          type="circle"
          paint={{
            'circle-radius': ['step', ['zoom'], 3, largeFromZoom, 5],
            'circle-color': ['get', 'color'],
            'circle-stroke-color': colors.surface,
            'circle-stroke-width': ['step', ['zoom'], 0.5, largeFromZoom, rim],
          }}
          onPress={choose}
        />
      </MapSource>
      <MapSource id="stop-discs" data={numbers}>
        <MapLayer
          id="stop-discs"
          level="points"
          type="circle"
          filter={['>=', ['zoom'], ['get', 'fromZoom']]}
          paint={{
            'circle-radius': numberRadius,
            'circle-color': ['get', 'color'],
            'circle-stroke-color': colors.surface,
            'circle-stroke-width': rim,
          }}
          onPress={choose}
        />
      </MapSource>
      <MapSource id="stop-numbers" data={numbers}>
        <MapLayer
          id="stop-numbers"
          level="labels"
          type="symbol"
          filter={['>=', ['zoom'], ['get', 'fromZoom']]}
          layout={{
            'text-font': mapFont,
            'text-field': ['get', 'number'],
            'text-size': 12,
            'text-allow-overlap': true,
          }}
          paint={{ 'text-color': colors.onFill }}
        />
      </MapSource>
    </>
  );
}
