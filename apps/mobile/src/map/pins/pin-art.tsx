import type { VehicleStatus } from '@fleet/domain/vehicle';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { offlineFill, statusLook } from '../../ui/status';
import { ringSegments, type PinLook } from './pin-looks';

/** A pin looks the same on a light and on a dark map. */
export const pinColors = { rim: '#FFFFFF', shade: '#06181C', figure: '#082429' };

/** Each picture is drawn in a square of this side, with its position at (0, 0) in the middle. */
export const artSize = 60;

/** From the position down to the middle of the battery badge. */
export const badgeDrop = 19;

export const ringRadius = 18.5;
export const ringWidth = 5;

export const lookFill = (look: PinLook) =>
  look === 'offline' ? offlineFill : statusLook[look].fill;

/** A disc with the status's icon, over an empty badge that a text layer fills in. */
export function PinArt({ status, offline }: { status: VehicleStatus; offline: boolean }) {
  const { icon: StatusIcon, onFill } = statusLook[status];
  return (
    <G>
      <Circle cy={0.5} r={17.5} fill={pinColors.shade} opacity={0.28} />
      <Circle r={16.5} fill={pinColors.rim} />
      <Circle r={14.5} fill={lookFill(offline ? 'offline' : status)} />
      <G transform="translate(-9 -10)">
        <StatusIcon size={18} strokeWidth={2.6} color={offline ? pinColors.rim : onFill} />
      </G>
      <G transform={`translate(-19 ${badgeDrop - 8.5})`}>
        <Rect width={38} height={18} rx={6} fill={pinColors.shade} opacity={0.35} />
        <Rect transform="translate(1 0.5)" width={36} height={16} rx={5} fill={pinColors.rim} />
      </G>
    </G>
  );
}

/** The first piece of a cluster's ring, clockwise from the top. A layer turns it to make the rest. */
export function SegmentArt({ look }: { look: PinLook }) {
  // A little over its share, so that no seam shows between two pieces.
  const angle = (2 * Math.PI) / ringSegments + 0.04;
  const end = `${ringRadius * Math.sin(angle)} ${-ringRadius * Math.cos(angle)}`;
  return (
    <Path
      d={`M 0 ${-ringRadius} A ${ringRadius} ${ringRadius} 0 0 1 ${end}`}
      fill="none"
      stroke={lookFill(look)}
      strokeWidth={ringWidth}
    />
  );
}
