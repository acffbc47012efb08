import type { Zone } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import { zoneLocator } from '@fleet/domain/zone-locator';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useZones } from '../../data/organisation';
import { useUnitNames } from '../../data/use-unit-names';
import { ZoneLayer } from '../../map/layers/zone-layer';
import { MapView } from '../../map/map-view';
import { ImportKey } from '../../parts/import-key';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { makeStyles, useIsDesk } from '../../ui/theme';
import { ZoneThumbnail } from './zone-thumbnail';

export function ZonesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useZones();
  const title = t('common.section.zones');
  const newKey = (
    <Button
      kind="trigger"
      icon={Plus}
      label={t('zones.new')}
      onPress={() => router.push('/zones/new')}
    />
  );
  return (
    <RoleGate needs="lead" title={title}>
      <Screen
        title={title}
        back="/more"
        actions={<ImportKey of="zones" kind="housing" />}
        width="full"
        scroll={false}
        footer={newKey}
      >
        <QueryView query={query}>{(zones) => <Atlas zones={zones} />}</QueryView>
      </Screen>
    </RoleGate>
  );
}

function Atlas({ zones }: { zones: Zone[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const unitNames = useUnitNames();
  const bounds = zoneBounds(zones);
  if (!bounds) {
    return (
      <EmptyState
        icon={LandPlot}
        title={t('zones.empty.title')}
        message={t('zones.empty.message')}
      />
    );
  }

  function open(zone: Zone | undefined) {
    if (zone) router.push(`/zones/${zone.id}`);
  }
  return (
    <View style={[styles.fill, isDesk && styles.sideBySide]}>
      <MapView
        label={t('zones.map')}
        initialView={{ bounds }}
        onPress={(position) => open(zoneLocator(zones)(position))}
      >
        <ZoneLayer zones={zones} />
      </MapView>
      <View style={[styles.list, isDesk ? styles.deskList : styles.phoneList]}>
        <FlashList
          data={[...zones].sort((a, b) => a.name.localeCompare(b.name))}
          keyExtractor={({ id }) => id}
          renderItem={({ item: zone }) => (
            <Row
              leading={<ZoneThumbnail zone={zone} />}
              title={zone.name}
              subtitle={unitNames([zone.unitId])}
              onPress={() => open(zone)}
            />
          )}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  list: { borderColor: colors.line, backgroundColor: colors.surface },
  phoneList: { flex: 1.3, borderTopWidth: 1 },
  deskList: { width: 380, borderRightWidth: 1 },
}));
