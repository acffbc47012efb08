import type { Position } from '@fleet/domain/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/text';
import { floating, makeStyles, radius, space } from '../ui/theme';
import { MapMarker } from './map-marker';

interface Props {
  position: Position;
  text: string;
  /** For a screen reader, where the text alone does not say what it marks. */
  label?: string;
  leading?: ReactNode;
}

/** A sign on a post, for the one place that the person has picked. */
export function MapCallout({ position, text, label = text, leading }: Props) {
  const styles = useStyles();
  return (
    <MapMarker position={position} anchor="bottom" label={label}>
      <View style={styles.callout}>
        <View style={styles.sign}>
          {leading}
          <Text variant="strong" tone="surface" numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        </View>
        <View style={styles.point} />
      </View>
    </MapMarker>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  callout: { alignItems: 'center' },
  sign: {
    ...floating,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderRadius: radius.key + 2,
    backgroundColor: colors.ink,
  },
  text: { paddingHorizontal: space.sm },
  point: {
    marginTop: -1,
    borderTopWidth: 14,
    borderLeftWidth: 9,
    borderRightWidth: 9,
    borderColor: 'transparent',
    borderTopColor: colors.ink,
  },
}));
