import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from '../ports';

export function Scanner({ torch, onCode, onError }: ScannerProps) {
  // In a browser, the camera keeps calling the first handler that it was given.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => latestOnCode.current(data)}
      onMountError={onError}
    />
  );
}
