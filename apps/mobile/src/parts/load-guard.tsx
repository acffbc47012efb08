import { useRouter } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../data/me';
import { useMyLoad } from '../data/use-van';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useHandover } from './handover-sheet';

/**
 * Before a person with a load ends their duty, asks for a drop-off or a handover. It never holds
 * them back: they may always stop sharing their position.
 */
export function useLoadGuard(leave: () => void) {
  const vehicleIds = useMyLoad().map(({ id }) => id);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const closeAndLeave = () => {
    close();
    leave();
  };
  return {
    tryToLeave: () => (vehicleIds.length > 0 ? setIsAsking(true) : leave()),
    question: isAsking && (
      <LoadQuestion vehicleIds={vehicleIds} onClose={close} onLeave={closeAndLeave} />
    ),
  };
}

interface Props {
  vehicleIds: string[];
  onClose: () => void;
  onLeave: () => void;
}

function LoadQuestion({ vehicleIds, onClose, onLeave }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const handover = useHandover({ holderId: useMe().id, vehicleIds }, onLeave);
  const [isHandingOver, setIsHandingOver] = useState(false);

  function dropOff() {
    onClose();
    router.push('/van/scan?leaving=1');
  }

  if (isHandingOver) {
    return <Sheet open onClose={onClose} onBack={() => setIsHandingOver(false)} {...handover} />;
  }
  return (
    <Sheet
      open
      title={t('van.leaving.title', { count: vehicleIds.length })}
      onClose={onClose}
      footer={
        <Button
          kind="trigger"
          icon={ScanQrCode}
          label={t('van.leaving.dropOff')}
          onPress={dropOff}
        />
      }
    >
      <Text>{t('van.leaving.message')}</Text>
      <Button
        icon={Handshake}
        label={t('van.handover.action')}
        onPress={() => setIsHandingOver(true)}
      />
      <Button kind="quiet" label={t('van.leaving.keep')} onPress={onLeave} />
    </Sheet>
  );
}
