import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';
import { usePorts } from '../data/root';
import { EmptyState, LoadingState } from '../ui/states';

interface Props {
  purpose: 'scan' | 'photo';
  /** A way on without the camera, shown under the explanation. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Asks for the camera, and shows its children only once it is allowed. */
export function CameraGate({ purpose, fallback, children }: Props) {
  const { t } = useTranslation();
  const { isGranted, ask } = useCameraPermission();
  if (isGranted === undefined) return <LoadingState />;
  if (isGranted) return children;

  // A page cannot open the browser's settings.
  const inBrowser = Platform.OS === 'web';
  const remedy = t(inBrowser ? 'scan.camera.allowInBrowser' : 'scan.camera.allowOnPhone');
  const openSettings = () => void Linking.openSettings();
  return (
    <EmptyState
      tone="caution"
      icon={CameraOff}
      title={t('scan.camera.denied')}
      message={`${t(`scan.camera.${purpose}`)} ${remedy}`}
      action={
        inBrowser
          ? { label: t('common.retry'), icon: RefreshCw, onPress: ask }
          : { label: t('common.openSettings'), icon: Settings, onPress: openSettings }
      }
    >
      {fallback}
    </EmptyState>
  );
}

function useCameraPermission() {
  const { cameraPermission } = usePorts();
  const [isGranted, setIsGranted] = useState<boolean>();

  const ask = useCallback(() => {
    cameraPermission
      .isGranted()
      .then(async (already) => already || cameraPermission.request())
      .then(setIsGranted, () => setIsGranted(false));
  }, [cameraPermission]);

  useEffect(() => {
    ask();
    // Only look on coming back: the prompt itself sends the app away, so asking would never end.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      cameraPermission.isGranted().then(
        (granted) => granted && setIsGranted(true),
        () => undefined,
      );
    });
    return () => foreground.remove();
  }, [ask, cameraPermission]);

  return { isGranted, ask };
}
