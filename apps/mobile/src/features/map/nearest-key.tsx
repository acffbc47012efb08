import type { Position } from '@fleet/domain/geo';
import type { Nearest } from '@fleet/domain/nearest';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useMyPosition } from '../../data/use-my-position';
import { Button } from '../../ui/button';
import { toast } from '../../ui/toast';
import { findNearest } from './find-nearest';

interface Props {
  filter: VehicleFilter;
  onFound: (nearest: Nearest) => void;
}

/** Most answers come sooner, and a spinner for them would only flicker. */
const slowAfterMs = 250;

export function NearestKey({ filter, onFound }: Props) {
  const { t } = useTranslation();
  const client = useClient();
  const { status, position } = useMyPosition();
  const [isSlow, setIsSlow] = useState(false);

  async function find({ lat, lon }: Position) {
    const timer = setTimeout(() => setIsSlow(true), slowAfterMs);
    const nearest = await findNearest(client, { lat, lon, filter });
    clearTimeout(timer);
    setIsSlow(false);
    if (nearest) onFound(nearest);
    else toast.info(t('map.empty.nothingNear'));
  }

  return (
    <Button
      kind="trigger"
      label={t('map.nearest')}
      icon={Radar}
      busy={isSlow || status === 'locating'}
      disabled={!position}
      onPress={() => {
        if (position) void find(position);
      }}
    />
  );
}
