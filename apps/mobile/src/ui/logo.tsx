import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

/** A scooter on the orange key. The app's name always stands beside it. */
export function Logo({ size = 40 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect transform="translate(0 4)" width={48} height={44} rx={11} fill={colors.triggerEdge} />
        <Rect width={48} height={44} rx={11} fill={colors.trigger} />
        <G
          fill="none"
          stroke={colors.onTrigger}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M25 9h6l4 18M17 31h8c0-4.5 3-8 8.5-9" />
          <Circle cx={12} cy={31} r={4} />
          <Circle cx={36} cy={31} r={4} />
        </G>
      </Svg>
    </View>
  );
}
