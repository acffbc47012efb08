import type { Nearest, NearestQuestion } from '@fleet/domain/nearest';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { useMutation } from '@tanstack/react-query';
import Radar from 'lucide-react-native/icons/radar';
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

export function NearestKey({ filter, onFound }: Props) {
  const { t } = useTranslation();
  const client = useClient();
  const { status, position } = useMyPosition();
  const { isPending, mutate: find } = useMutation({
    mutationFn: (question: NearestQuestion) => findNearest(client, question),
    onSuccess: (nearest) => {
      if (nearest) onFound(nearest);
      else toast.info(t('map.empty.nothingNear'));
    },
  });

  return (
    <Button
      kind="trigger"
      label={t('map.nearest')}
      icon={Radar}
      busy={isPending || status === 'locating'}
      disabled={!position}
      onPress={() => {
        if (position) find({ lat: position.lat, lon: position.lon, filter });
      }}
    />
  );
}
