import type { Vehicle } from '@fleet/domain/vehicle';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueue } from '../../data/queue';
import { useLogNotFound } from '../../data/use-searches';
import { refusalText } from '../../i18n/refusal-text';
import { SearchNotice } from '../../parts/searches';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';

export function FailedSearches({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const enqueue = useEnqueue();

  function markFound() {
    const refusal = enqueue({ kind: 'searches.log', body: { vehicleId, found: true } });
    if (refusal) toast.refused(refusal);
  }

  const action = { label: t('followUp.search.found'), onPress: markFound };
  return <SearchNotice vehicleId={vehicleId} action={action} />;
}

/** For a search outside a batch, where there is no item to skip. */
export function NotFoundKey({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  if (vehicle.status === 'collected' || vehicle.status === 'in_use') return null;
  return (
    <>
      <Button
        icon={SearchX}
        label={t('followUp.search.cannotFind')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <NotFoundSheet vehicle={vehicle} onClose={() => setIsAsking(false)} />}
    </>
  );
}

function NotFoundSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const logNotFound = useLogNotFound(vehicle.id);
  const [problem, setProblem] = useState<string>();

  function save() {
    const refusal = logNotFound();
    if (refusal) {
      setProblem(refusalText(refusal));
      return;
    }
    toast.done(t('followUp.search.logged'));
    onClose();
  }

  return (
    <Sheet
      open
      title={t('followUp.search.ask', { code: vehicle.qrCode })}
      onClose={onClose}
      footer={<Button kind="trigger" label={t('followUp.search.log')} onPress={save} />}
    >
      <Text>{t('followUp.search.warning')}</Text>
      <FieldError message={problem} />
    </Sheet>
  );
}
