import { vehicleStatuses } from '@fleet/domain/vehicle';
import { useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { MapImage } from '../engine/engine';
import { artSize, PinArt, SegmentArt } from './pin-art';
import { pinImageName, pinLooks, segmentImageName } from './pin-looks';

const pictures = [
  ...vehicleStatuses.flatMap((status) =>
    [false, true].map((offline) => ({
      name: pinImageName(status, offline),
      art: <PinArt status={status} offline={offline} />,
    })),
  ),
  ...pinLooks.map((look) => ({ name: segmentImageName(look), art: <SegmentArt look={look} /> })),
];

/** iOS takes the size in points, and the others in pixels. Without one, iOS may draw nothing. */
function rasterise(name: string, svg: Svg): Promise<MapImage> {
  const isWeb = Platform.OS === 'web';
  const scale = isWeb ? Math.max(2, Math.ceil(PixelRatio.get())) : PixelRatio.get();
  const side = Platform.OS === 'ios' ? artSize : Math.round(artSize * scale);
  const size = { width: side, height: side };
  return new Promise((resolve) => {
    svg.toDataURL((png) => resolve({ name, scale, uri: `data:image/png;base64,${png}` }), size);
  });
}

/**
 * Turns the pin art into the bitmaps that a map layer needs. Android rasterises only what it has
 * drawn, so this is covered by the map rather than hidden.
 */
export function PinImages({ onDrawn }: { onDrawn: (images: MapImage[]) => void }) {
  const svgs = useRef(new Map<string, Svg>());
  const draw = () => Promise.all([...svgs.current].map(([name, svg]) => rasterise(name, svg)));

  return (
    <View
      aria-hidden
      style={styles.picture}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width) void draw().then(onDrawn);
      }}
    >
      {pictures.map(({ name, art }) => (
        <View key={name} style={styles.picture}>
          <Svg
            ref={(svg) => {
              if (svg) svgs.current.set(name, svg);
            }}
            width={artSize}
            height={artSize}
            viewBox={`${-artSize / 2} ${-artSize / 2} ${artSize} ${artSize}`}
          >
            {art}
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: artSize, height: artSize },
});
