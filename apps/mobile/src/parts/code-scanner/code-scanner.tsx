import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../ui/button';
import { toast } from '../../ui/toast';
import { CameraGate } from '../camera-gate';
import { TypedCodeSheet, type TakeText } from './typed-code-sheet';
import { Viewfinder } from './viewfinder';

interface Props {
  onText: TakeText;
  /** Codes in view are ignored, as while a sheet is open. */
  paused?: boolean;
  /** Stands over the picture, in place of the advice to aim. */
  caption?: string;
  /** Leads to a field of the caller's own, in place of the sheet for typing. */
  onType?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Gets a sticker's text from the camera or from the keyboard. */
export function CodeScanner({ onText, paused = false, caption, onType, style }: Props) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);

  async function scan(text: string) {
    const problem = paused || isTyping ? undefined : await onText(text);
    if (problem) toast.error(problem);
  }

  const typeKey = (
    <Button
      label={t('scan.typed.open')}
      icon={Keyboard}
      onPress={onType ?? (() => setIsTyping(true))}
    />
  );
  return (
    <>
      <CameraGate purpose="scan" fallback={typeKey}>
        <Viewfinder
          onScan={(text) => void scan(text)}
          caption={caption ?? t('scan.aim')}
          typeKey={typeKey}
          style={style}
        />
      </CameraGate>
      {isTyping && <TypedCodeSheet onText={onText} onClose={() => setIsTyping(false)} />}
    </>
  );
}
