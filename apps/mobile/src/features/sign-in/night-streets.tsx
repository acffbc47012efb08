import type { VehicleStatus } from '@fleet/domain/vehicle';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { StatusMark } from '../../ui/status-badge';
import { floating, useTheme } from '../../ui/theme';

const block = 64;
const blocksEachWay = 14;
const reach = block * blocksEachWay;
const tiltDegrees = 14;
const pinSize = 44;

const streets = Array.from({ length: 2 * blocksEachWay }, (_, n) => n * block - reach)
  .map((at) => `M${at} ${-reach}V${reach}M${-reach} ${at}H${reach}`)
  .join('');
const avenues = `M${-reach} ${3 * block}H${reach}M${-3 * block} ${-reach}V${reach}`;
const river = 'M-120 -900C40 -520 250 -470 240 -190S420 160 900 330';
const round = 'M-128 128V0H0V64H128V-64H64V-128H-64';

/** In blocks from the middle. The first five are the stops of the round. */
const pins: [east: number, south: number, status: VehicleStatus][] = [
  [-2, 0, 'needs_charging'],
  [0, 1, 'low_battery'],
  [2, 1, 'to_collect'],
  [1, -1, 'needs_maintenance'],
  [-1, -2, 'available'],
  [-4, -3, 'available'],
  [-5, 2, 'in_use'],
  [-2, 5, 'available'],
  [3, 4, 'collected'],
  [6, -2, 'in_use'],
  [0, -5, 'in_maintenance'],
];

/** A night's round through the city. It fills its parent, and shows more of the city given room. */
export function NightStreets() {
  const { colors } = useTheme();
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden style={styles.window}>
      <View style={styles.city}>
        <Svg width="100%" height="100%" viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}>
          <Path {...line} d={streets} stroke={colors.housingRaised} strokeWidth={5} />
          <Path {...line} d={river} stroke={colors.housing} strokeWidth={84} />
          <Path {...line} d={river} stroke={colors.scrim} strokeWidth={64} />
          <Path {...line} d={avenues} stroke={colors.housingRaised} strokeWidth={18} />
          <Path {...line} d={round} stroke={colors.focus} strokeWidth={9} />
          <Circle cx={-128} cy={128} r={26} fill={colors.focus} opacity={0.3} />
          <Circle
            cx={-128}
            cy={128}
            r={10}
            fill={colors.focus}
            stroke={colors.onHousing}
            strokeWidth={4}
          />
        </Svg>
        {pins.map(([east, south, status]) => (
          <View
            key={`${east} ${south}`}
            style={[
              styles.pin,
              { left: reach + east * block, top: reach + south * block },
              { backgroundColor: colors.onHousing },
            ]}
          >
            <StatusMark status={status} size={pinSize - 6} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  city: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 2 * reach,
    height: 2 * reach,
    margin: -reach,
    transform: [{ rotate: `${-tiltDegrees}deg` }],
  },
  pin: {
    ...floating,
    position: 'absolute',
    margin: -pinSize / 2,
    padding: 3,
    borderRadius: 12,
    transform: [{ rotate: `${tiltDegrees}deg` }],
  },
});
