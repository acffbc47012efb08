import { StyleSheet, View } from 'react-native';
import type { LiveStop } from '../../sync/route/active-route';
import { Text } from '../../ui/text';
import { floating, radius, useTheme } from '../../ui/theme';

interface Props {
  stop: LiveStop;
  isNext: boolean;
  onMap?: boolean;
}

/** The same mark on the map and in the list. That of the next stop is filled. */
export function StopNumber({ stop: { order, flag }, isNext, onMap }: Props) {
  const { colors } = useTheme();
  const tone = flag ? 'caution' : 'accent';
  const fill = { borderColor: colors[tone], backgroundColor: colors[isNext ? tone : 'surface'] };
  return (
    <View style={[styles.mark, fill, onMap && floating, onMap && !isNext && styles.small]}>
      <Text variant="label" tone={isNext ? 'onFill' : tone} maxFontSizeMultiplier={1.2}>
        {order + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  small: { width: 26, height: 26 },
});
