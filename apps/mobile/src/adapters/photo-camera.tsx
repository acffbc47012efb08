import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoCameraProps } from '../ports';

/** It decodes no codes, so another vehicle's sticker in the picture opens nothing. */
export function PhotoCamera({ ref, torch, onReady, onError }: PhotoCameraProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await camera.current?.takePictureAsync({ quality: 0.92, imageType: 'jpg' });
      if (!picture) throw new Error('The camera is closed.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
