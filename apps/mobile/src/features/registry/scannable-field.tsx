import type { Registration } from '@fleet/domain/registration';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePorts } from '../../data/root';
import { CodeScanner } from '../../parts/code-scanner/code-scanner';
import { FormField } from '../../ui/form-field';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { Inline, Stack } from '../../ui/stack';
import { radius, space, typography } from '../../ui/theme';

interface Props {
  control: Control<Registration>;
  name: 'qrCode' | 'iotDeviceId';
  label: string;
  hint: string;
  scanLabel: string;
  /** From the text of a QR code to the field's value. */
  read: (text: string) => string;
}

export function ScannableField({ scanLabel, read, ...field }: Props) {
  const { hapticTick } = usePorts();
  const labelHeight = typography.label.lineHeight * Math.min(useWindowDimensions().fontScale, 2);
  const { onChange } = useController(field).field;
  const [isScanning, setIsScanning] = useState(false);
  const close = () => setIsScanning(false);

  function take(text: string) {
    hapticTick();
    onChange(read(text));
    close();
    return Promise.resolve(undefined);
  }

  return (
    <>
      <Inline align="flex-start">
        <Stack grow>
          <FormField {...field} autoCapitalize="none" autoComplete="off" autoCorrect={false} />
        </Stack>
        <IconButton
          icon={ScanQrCode}
          label={scanLabel}
          onPress={() => setIsScanning(true)}
          style={[styles.key, { marginTop: labelHeight + space.xs }]}
        />
      </Inline>
      <Sheet open={isScanning} title={scanLabel} onClose={close}>
        {/* No second sheet: iOS can leave the lower of two on screen when both close at once. */}
        <CodeScanner onText={take} onType={close} style={styles.viewfinder} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  key: { width: 52, height: 52 },
  viewfinder: { minHeight: 400, borderRadius: radius.key },
});
