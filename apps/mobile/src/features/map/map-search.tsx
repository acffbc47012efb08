import type { Vehicle } from '@fleet/domain/vehicle';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useClient } from '../../data/root';
import { VehicleRow } from '../../parts/vehicle-row';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import { floating, radius } from '../../ui/theme';
import { findByCode } from './find-by-code';

interface Props {
  onSelectVehicle: (id: string) => void;
  /** Stands under the box, and gives way to the results. */
  children: ReactNode;
}

/** Codes are found in the cache, so with no signal too. */
export function MapSearch({ onSelectVehicle, children }: Props) {
  const { t } = useTranslation();
  const { fleet } = useClient();
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';
  const vehicles = isSearching ? findByCode(fleet.all(), text) : [];

  function pick(vehicle: Vehicle | undefined) {
    if (!vehicle) return;
    setText('');
    Keyboard.dismiss();
    onSelectVehicle(vehicle.id);
  }

  return (
    <>
      <SearchField
        label={t('map.search.label')}
        value={text}
        maxLength={120}
        onChangeText={setText}
        onSubmitEditing={() => pick(vehicles[0])}
        style={styles.box}
      />
      {isSearching ? (
        <ScrollView
          role="region"
          aria-label={t('map.search.results')}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={[styles.box, styles.results]}
        >
          <Panel flush>
            {vehicles.map((vehicle) => (
              <VehicleRow key={vehicle.id} vehicle={vehicle} onPress={() => pick(vehicle)} />
            ))}
            {!vehicles.length && (
              <Row
                icon={SearchX}
                title={t('map.search.noVehicle')}
                subtitle={t('map.search.noVehicleHint')}
              />
            )}
          </Panel>
        </ScrollView>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...floating, maxWidth: 480 },
  results: { flexGrow: 0, maxHeight: 340, borderRadius: radius.key },
});
