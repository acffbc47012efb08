import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { statusRim } from '../../ui/status';
import { makeStyles, useTheme } from '../../ui/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  color: string;
}

export const shareOf = (part: number, whole: number) => (whole > 0 ? part / whole : 0);

export function Bar({ share, color }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {share > 0 && (
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const ring = { cx: 24, cy: 24, r: 19, strokeWidth: 10, fill: 'none' };
const ringLength = 2 * Math.PI * ring.r;

export function Ring({ share, color, size }: Props & { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle {...ring} stroke={colors.line} />
        {share > 0 && (
          <Circle
            {...ring}
            stroke={color}
            strokeDasharray={[Math.max(share * ringLength, 2), ringLength]}
            transform="rotate(-90 24 24)"
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  track: { height: 10, borderRadius: 3, backgroundColor: dark ? colors.ground : colors.sunken },
  bar: {
    height: 10,
    minWidth: 4,
    borderRadius: 3,
    borderWidth: dark ? 1 : 0,
    borderColor: statusRim,
  },
}));
