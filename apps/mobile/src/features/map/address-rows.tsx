import { addressLines, type Address } from '@fleet/domain/address';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import type { AddressSearch } from './use-address-search';

interface Props {
  search: AddressSearch;
  /** The list is not empty, whatever the search finds. */
  hasVehicles: boolean;
  onPick: (address: Address) => void;
}

export function AddressRows({
  search: { addresses, isUnavailable, isSearching },
  hasVehicles,
  onPick,
}: Props) {
  const { t } = useTranslation();
  if (isUnavailable) {
    return (
      <Row
        icon={CloudOff}
        title={t('map.search.unavailable')}
        subtitle={t('map.search.unavailableHint')}
      />
    );
  }
  if (addresses.length === 0 && !hasVehicles) {
    if (isSearching) return <Row icon={Search} title={t('map.search.searching')} />;
    return (
      <Row icon={SearchX} title={t('map.search.nothing')} subtitle={t('map.search.nothingHint')} />
    );
  }
  return addresses.map((address) => {
    const [title = '', ...rest] = addressLines(address);
    const subtitle = rest.join(', ');
    return (
      <Row
        key={`${title}, ${subtitle}`}
        icon={MapPin}
        title={title}
        subtitle={subtitle}
        onPress={() => onPick(address)}
      />
    );
  });
}
