import { maxPhotosPerReport } from '@fleet/domain/report';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../data/root';
import { CameraGate } from '../../parts/camera-gate';
import type { Shutter } from '../../ports';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Inline, Stack } from '../../ui/stack';
import { size, useTheme } from '../../ui/theme';
import { DarkRoom } from './dark-room';

interface Props {
  taken: number;
  onShot: (shotUri: string) => Promise<void>;
  onClose: () => void;
}

/** The camera stays open from one photo to the next. */
export function PhotoTaker({ taken, onShot, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PhotoCamera } = usePorts();
  const shutter = useRef<Shutter>(null);
  const [torch, setTorch] = useState(false);
  const [camera, setCamera] = useState<'starting' | 'ready' | 'failed'>('starting');
  const shot = useMutation({ mutationFn: async (open: Shutter) => onShot(await open.takePhoto()) });

  // Closing the camera in the middle of a shot would lose the photo.
  const close = () => {
    if (!shot.isPending) onClose();
  };

  const keys = (
    <>
      {camera === 'failed' && <Banner tone="danger" message={t('reports.photos.noCamera')} />}
      {shot.isError && <Banner tone="danger" message={t('reports.photos.notTaken')} />}
      <Inline align="stretch">
        <IconButton
          kind={torch ? 'selected' : 'plain'}
          label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
          icon={Flashlight}
          disabled={camera !== 'ready'}
          onPress={() => setTorch(!torch)}
          style={{ width: size.mainKey, height: 'auto' }}
        />
        <Button
          grow
          kind="trigger"
          label={t('reports.photos.shutter')}
          icon={Camera}
          busy={shot.isPending}
          disabled={camera !== 'ready'}
          onPress={() => shutter.current && shot.mutate(shutter.current)}
        />
        <Button label={t('common.done')} disabled={taken === 0 || shot.isPending} onPress={close} />
      </Inline>
    </>
  );

  return (
    <DarkRoom
      title={t('reports.photos.taken', { taken, limit: maxPhotosPerReport })}
      onClose={close}
      keys={keys}
    >
      <Stack grow style={{ backgroundColor: colors.ground }}>
        <CameraGate purpose="photo">
          <PhotoCamera
            ref={shutter}
            torch={torch}
            onReady={() => setCamera((state) => (state === 'failed' ? state : 'ready'))}
            onError={() => setCamera('failed')}
          />
        </CameraGate>
      </Stack>
    </DarkRoom>
  );
}
