import type { ScannerProps } from '@fleet/mobile/src/ports';
import { Chip } from '@fleet/mobile/src/ui/chip';
import { Inline } from '@fleet/mobile/src/ui/stack';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhoneState } from '../phone-state';
import { real } from '../real';
import { useNearbyVehicles } from '../use-nearby-vehicles';
import { ScooterView } from './scooter-view';

/** Shows the text to the scanner that is open, or else to the Scan screen's. */
export function holdUpToScanner(text: string): void {
  if (!usePhoneState.getState().isScanning) router.navigate('/scan');
  usePhoneState.setState({ camera: 'standIn', codeToScan: text });
}

/** The stickers of the three nearest vehicles. A tap on one scans it. */
function StandInScanner({ torch, onCode }: ScannerProps) {
  const vehicles = useNearbyVehicles().slice(0, 3);
  const codeToScan = usePhoneState((state) => state.codeToScan);

  useEffect(() => {
    usePhoneState.setState({ isScanning: true });
    return () => void usePhoneState.setState({ isScanning: false });
  }, []);
  useEffect(() => {
    if (codeToScan === undefined) return;
    usePhoneState.setState({ codeToScan: undefined });
    onCode(codeToScan);
  }, [codeToScan, onCode]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <ScooterView part="other" torch={torch} />
      <Inline wrap justify="center">
        {vehicles.map(({ qrCode }) => (
          <Chip key={qrCode} label={qrCode} icon={QrCode} onPress={() => onCode(qrCode)} />
        ))}
      </Inline>
    </View>
  );
}

export function Scanner(props: ScannerProps) {
  const isReal = usePhoneState(({ camera }) => camera === 'real');
  return isReal ? <real.Scanner {...props} /> : <StandInScanner {...props} />;
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
