import { findByCode } from '@fleet/domain/find-by-code';
import type { Address } from '@fleet/domain/address';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useClient } from '../../data/root';
import { VehicleRow } from '../../parts/vehicle-row';
import { Panel } from '../../ui/panel';
import { SearchField } from '../../ui/search-field';
import { radius } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import { AddressRows } from './address-rows';
import { useAddressSearch } from './use-address-search';
import { useFloating } from './use-floating';

interface Props {
  onSelectVehicle: (id: string) => void;
  onSelectAddress: (address: Address) => void;
  /** Stands under the box, and gives way to the results. */
  children: ReactNode;
}

/** Codes are found in the cache, so with no signal too. */
export function MapSearch({ onSelectVehicle, onSelectAddress, children }: Props) {
  const { t } = useTranslation();
  const { fleet } = useClient();
  const floating = useFloating();
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';
  const vehicles = isSearching ? findByCode(fleet.all(), text) : [];
  const search = useAddressSearch(text);
  useAndroidBack(isSearching, finish);

  function finish() {
    setText('');
    Keyboard.dismiss();
  }

  function pick({ id }: Vehicle) {
    finish();
    onSelectVehicle(id);
  }

  function pickAddress(address: Address) {
    finish();
    onSelectAddress(address);
  }

  function pickFirst() {
    if (vehicles[0]) pick(vehicles[0]);
    else if (search.addresses[0] && !search.isSearching) pickAddress(search.addresses[0]);
  }

  return (
    <>
      <SearchField
        label={t('map.search.label')}
        value={text}
        maxLength={120}
        onChangeText={setText}
        onSubmitEditing={pickFirst}
        style={[floating, styles.box]}
      />
      {isSearching ? (
        <ScrollView
          role="region"
          aria-label={t('map.search.results')}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={[floating, styles.box, styles.results]}
        >
          <Panel flush>
            {vehicles.map((vehicle) => (
              <VehicleRow key={vehicle.id} vehicle={vehicle} onPress={() => pick(vehicle)} />
            ))}
            <AddressRows search={search} hasVehicles={vehicles.length > 0} onPick={pickAddress} />
          </Panel>
        </ScrollView>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: 480 },
  results: { flexGrow: 0, maxHeight: 340, borderRadius: radius.key },
});
