import { useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput as BrowserInput } from 'react-native';
import type { InputProps } from './text-input';

/** The browser itself keeps a focused field above the keyboard, in a sheet too. */
export function TextInput({ ref, autoFocus, ...props }: InputProps) {
  const input = useRef<BrowserInput & HTMLElement>(null);
  useImperativeHandle(ref, () => input.current as BrowserInput);
  // Scrolling to a field in a sheet that is still rising would leave the sheet too high.
  useEffect(() => {
    if (autoFocus) input.current?.focus({ preventScroll: true });
  }, [autoFocus]);
  return <BrowserInput ref={input} {...props} />;
}
