import type { Zone } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import { thinned } from '@fleet/domain/zone-edges';
import { polygonsOf } from '@fleet/domain/zone-geometry';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { project } from '../../map/camera';
import { useTheme } from '../../ui/theme';

const side = 48;
/** More could not be told apart at this size. */
const cornersPerRing = 80;

function outlineOf(zone: Zone): string {
  const [west = 0, south = 0, east = 0, north = 0] = zoneBounds([zone]) ?? [];
  const from = project({ lat: north, lon: west }, 0);
  const to = project({ lat: south, lon: east }, 0);
  const scale = (side - 4) / (Math.max(to.x - from.x, to.y - from.y) || 1);
  const place = ([lon = 0, lat = 0]: number[]) => {
    const { x, y } = project({ lat, lon }, 0);
    const offsets = [x - (from.x + to.x) / 2, y - (from.y + to.y) / 2];
    return offsets.map((offset) => (side / 2 + offset * scale).toFixed(1)).join(' ');
  };
  return polygonsOf(zone.geometry)
    .flat()
    .map((ring) => thinned(ring, cornersPerRing))
    .map((ring) => `M${ring.map(place).join('L')}Z`)
    .join('');
}

export const ZoneThumbnail = memo(function ZoneThumbnail({ zone }: { zone: Zone }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={side} height={side}>
        <Path
          d={outlineOf(zone)}
          fill={colors.accentWash}
          fillRule="evenodd"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
