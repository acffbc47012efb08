import { useRouter } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFleetLoaded } from '../../data/fleet';
import { useMe } from '../../data/me';
import { useMyLoad } from '../../data/use-van';
import { HandoverSheet } from '../../parts/handover-sheet';
import { AwaitingData } from '../../parts/query-view';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Inline } from '../../ui/stack';
import { EmptyState } from '../../ui/states';
import { LoadList } from './load-list';

export function VanScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const myId = useMe().id;
  const load = useMyLoad();
  const [isHandingOver, setIsHandingOver] = useState(false);
  const hasLoad = load.length > 0;

  const keys = (
    <Inline>
      <Button
        grow
        icon={Handshake}
        label={t('van.handover.action')}
        onPress={() => setIsHandingOver(true)}
      />
      <Button
        grow
        kind="trigger"
        icon={ScanQrCode}
        label={t('van.scanOut')}
        onPress={() => router.push('/van/scan')}
      />
    </Inline>
  );

  return (
    <Screen
      title={t('common.section.van')}
      subtitle={hasLoad ? t('van.count', { count: load.length }) : undefined}
      back="/more"
      footer={hasLoad && keys}
    >
      {hasLoad ? <LoadList load={load} /> : <EmptyVan />}
      {isHandingOver && (
        <HandoverSheet
          holderId={myId}
          vehicleIds={load.map(({ id }) => id)}
          onClose={() => setIsHandingOver(false)}
        />
      )}
    </Screen>
  );
}

function EmptyVan() {
  const { t } = useTranslation();
  const router = useRouter();
  if (!useIsFleetLoaded()) return <AwaitingData />;
  return (
    <EmptyState
      icon={Truck}
      title={t('van.empty.title')}
      message={t('van.empty.message')}
      action={{
        label: t('van.load'),
        icon: ScanQrCode,
        onPress: () => router.push('/van/scan?to=van'),
      }}
    />
  );
}
