import { at } from '@fleet/domain/at';
import { reportCategories } from '@fleet/domain/report';
import type { PhotoCameraProps } from '@fleet/mobile/src/ports';
import { useEffect, useImperativeHandle, useState } from 'react';
import { usePhoneState } from '../phone-state';
import { real } from '../real';
import { ScooterView } from './scooter-view';
import { shotOf } from './shot';

/** Each photo moves it on to another part of the scooter. */
function StandInCamera({ ref, torch, onReady }: PhotoCameraProps) {
  const [taken, setTaken] = useState(0);
  const part = at(reportCategories, taken % reportCategories.length);
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto() {
      setTaken(taken + 1);
      return shotOf(part);
    },
  }));
  return <ScooterView part={part} torch={torch} />;
}

export function PhotoCamera(props: PhotoCameraProps) {
  const isReal = usePhoneState(({ camera }) => camera === 'real');
  return isReal ? <real.PhotoCamera {...props} /> : <StandInCamera {...props} />;
}
