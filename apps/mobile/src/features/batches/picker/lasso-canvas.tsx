import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon } from 'react-native-svg';
import { createStore, useStore } from 'zustand';
import type { ScreenPoint } from '../../../map/camera';
import { useTheme } from '../../../ui/theme';

/** Covers its parent, and follows one stroke of a finger or the mouse. */
export function LassoCanvas({ onDrawn }: { onDrawn: (points: ScreenPoint[]) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A quick stroke ends before React has rendered its last points, so they are kept outside it.
  const [stroke] = useState(() => createStore<ScreenPoint[]>(() => []));
  const points = useStore(stroke);

  const drawing = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => stroke.setState([{ x, y }], true))
    .onUpdate(({ x, y }) => stroke.setState((drawn) => [...drawn, { x, y }], true))
    .onEnd((_, isWhole) => (isWhole ? onDrawn(stroke.getState()) : stroke.setState([], true)));

  return (
    <GestureDetector gesture={drawing}>
      <View role="img" aria-label={t('batches.pick.canvas')} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" style={styles.line}>
          {points.length > 1 && (
            <Polygon
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill={colors.accent}
              fillOpacity={0.18}
              fillRule="evenodd"
              stroke={colors.accent}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ line: { pointerEvents: 'none' } });
