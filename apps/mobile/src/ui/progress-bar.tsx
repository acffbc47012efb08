import { View } from 'react-native';
import { makeStyles, useTheme, type ColorName } from './theme';

interface Props {
  /** Spoken only. */
  label: string;
  value: number;
  total: number;
  tone?: ColorName;
}

export function ProgressBar({ label, value, total, tone }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const share = total > 0 ? Math.min(value / total, 1) : 0;
  const backgroundColor = colors[tone ?? (share === 1 ? 'good' : 'accent')];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.line,
  },
  fill: { height: 10 },
}));
