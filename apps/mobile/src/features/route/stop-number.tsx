import { StyleSheet, View } from 'react-native';
import type { LiveStop } from '../../sync/route/active-route';
import { Text } from '../../ui/text';
import { floating, radius, useTheme } from '../../ui/theme';
import { markPadding, markSizes, markText, type Mark } from './stop-marks';

interface Props {
  mark: Mark<LiveStop>;
  isNext: boolean;
  onMap?: boolean;
}

/** The same mark on the map and in the list. That of the next stop is filled. */
export function StopNumber({ mark, isNext, onMap }: Props) {
  const { colors } = useTheme();
  const tone = mark.some(({ flag }) => flag) ? 'caution' : 'accent';
  const fill = { borderColor: colors[tone], backgroundColor: colors[isNext ? tone : 'surface'] };
  return (
    <View style={[styles.mark, fill, onMap && floating, onMap && !isNext && styles.small]}>
      <Text
        variant="label"
        tone={isNext ? 'onFill' : tone}
        numberOfLines={1}
        maxFontSizeMultiplier={onMap ? 1 : 1.2}
      >
        {markText(mark)}
      </Text>
    </View>
  );
}

const rim = 2;

const styles = StyleSheet.create({
  mark: {
    minWidth: markSizes.next,
    height: markSizes.next,
    paddingHorizontal: markPadding - rim,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: rim,
  },
  small: { minWidth: markSizes.later, height: markSizes.later },
});
