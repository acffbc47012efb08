import type { ImportReport } from '@fleet/domain/files';
import { boundsOf } from '@fleet/domain/geo';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import Scooter from 'lucide-react-native/icons/scooter';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoneLayer } from '../../map/layers/zone-layer';
import { MapMarker } from '../../map/map-marker';
import { MapView } from '../../map/map-view';
import { Badge } from '../../ui/badge';
import { makeStyles, radius, useIsDesk } from '../../ui/theme';

/** The fleet's label is centred on its place, at the very edge of the view. */
const roomForLabel = { left: 32, right: 32 };

/** Where a zone is far from the fleet, the view takes in both. */
export function ZonePreview({ report: { zones, fleetAt } }: { report: ImportReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useIsDesk() ? 380 : 260;
  const around = useMemo(() => zoneBounds(zones ?? []), [zones]);
  if (!zones || !around) return null;

  const [west, south, east, north] = around;
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  const bounds = (fleetAt && boundsOf([...corners, fleetAt])) ?? around;
  return (
    <View style={[styles.frame, { height }]}>
      <MapView label={t('files.map')} initialView={{ bounds }} padding={fleetAt && roomForLabel}>
        <ZoneLayer zones={zones} />
        {fleetAt && (
          <MapMarker position={fleetAt} label={t('files.yourFleet')}>
            <Badge icon={Scooter} tone="good" label={t('files.yourFleet')} />
          </MapMarker>
        )}
      </MapView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.key, borderWidth: 1, borderColor: colors.line },
}));
