import { decodeLine } from '@fleet/domain/route';
import { useMemo } from 'react';
import { View } from 'react-native';
import { PathLayer } from '../../map/layers/path-layer';
import { MapMarker } from '../../map/map-marker';
import { floating, makeStyles, size } from '../../ui/theme';
import { CrewMark, useCrewColors } from './crew-mark';
import type { DraftRoute } from './draft';

interface Props {
  route: DraftRoute;
  crew: number;
  onOpen: (staffId: string) => void;
}

const markSize = 26;

/** A crew's way, from where they are now. */
export function CrewLine({ route: { staffId, name, start, legs }, crew, onOpen }: Props) {
  const styles = useStyles();
  const color = useCrewColors()(crew);
  const path = useMemo(() => legs.flatMap(({ polyline }) => decodeLine(polyline)), [legs]);
  const isStraight = legs.every(({ estimated }) => estimated);
  return (
    <>
      <PathLayer id={`crew-${staffId}`} path={path} color={color} dashed={isStraight} />
      <MapMarker position={start} label={name} onPress={() => onOpen(staffId)}>
        <View style={styles.target}>
          <View style={styles.rim}>
            <CrewMark crew={crew} name={name} size={markSize} />
          </View>
        </View>
      </MapMarker>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rim: { ...floating, padding: 2, borderRadius: markSize / 4 + 2, backgroundColor: colors.surface },
}));
