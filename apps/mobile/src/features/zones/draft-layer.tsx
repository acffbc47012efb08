import { outerRing } from '@fleet/domain/zone-draft';
import { memo } from 'react';
import { featureCollection, pointFeature } from '../../map/features';
import { MapLayer, MapSource } from '../../map/map-layer';
import { useTheme } from '../../ui/theme';
import type { ShapeEditor } from './use-shape-editor';

export function DraftLayer({ editor }: { editor: ShapeEditor }) {
  const { draft, geometry, handles, picked, crossing } = editor;
  const { colors } = useTheme();
  const color = crossing ? colors.danger : colors.accent;
  const isBusy = handles.length > 40;
  const looks = {
    middle: { radius: isBusy ? 2.5 : 4, fill: color, rim: colors.surface },
    corner: { radius: isBusy ? 5 : 9, fill: colors.surface, rim: color },
    picked: { radius: 13, fill: colors.trigger, rim: colors.surface },
    crossing: { radius: 16, fill: 'transparent', rim: colors.danger },
  };
  const dots = handles.map((handle) => pointFeature(handle, looks[handle.kind]));
  if (crossing) dots.push(pointFeature(crossing, looks.crossing));
  if (picked) dots.push(pointFeature(picked, looks.picked));

  return (
    <>
      <Outline draft={draft} geometry={geometry} color={color} />
      <MapSource id="draft-handles" data={featureCollection(dots)}>
        <MapLayer
          id="draft-handles"
          level="points"
          type="circle"
          layout={{ 'circle-sort-key': ['get', 'radius'] }}
          paint={{
            'circle-radius': ['get', 'radius'],
            'circle-color': ['get', 'fill'],
            'circle-stroke-color': ['get', 'rim'],
            'circle-stroke-width': isBusy ? 2 : 3,
          }}
        />
      </MapSource>
    </>
  );
}

type OutlineProps = Pick<ShapeEditor, 'draft' | 'geometry'> & { color: string };

const Outline = memo(function Outline({ draft, geometry, color }: OutlineProps) {
  const coordinates = outerRing(draft);
  const shape = geometry ?? { type: 'LineString', coordinates };
  const features =
    coordinates.length > 1 ? [{ type: 'Feature' as const, geometry: shape, properties: {} }] : [];
  return (
    <MapSource id="draft" data={featureCollection(features)}>
      <MapLayer
        id="draft-fill"
        level="lines"
        type="fill"
        paint={{ 'fill-color': color, 'fill-opacity': 0.18 }}
      />
      <MapLayer
        id="draft-outline"
        level="lines"
        type="line"
        layout={{ 'line-join': 'round' }}
        paint={{ 'line-color': color, 'line-width': 3 }}
      />
    </MapSource>
  );
});
