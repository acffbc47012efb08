import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const corners =
  'M4 26V12a8 8 0 0 1 8-8h14M74 4h14a8 8 0 0 1 8 8v14M96 74v14a8 8 0 0 1-8 8H74M26 96H12a8 8 0 0 1-8-8V74';

/** Four corners to aim with. The dark outline keeps them visible on a white sticker. */
export function Reticle() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        <Path d={corners} stroke={colors.scrim} strokeWidth={7} vectorEffect="non-scaling-stroke" />
        <Path
          d={corners}
          stroke={colors.onHousing}
          strokeWidth={4}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: '8%', bottom: '8%', left: '18%', right: '18%' },
});
