import { TextInput as BrowserInput } from 'react-native';
import type { InputProps } from './text-input';

/** The browser itself keeps a focused field above the keyboard, in a sheet too. */
export function TextInput(props: InputProps) {
  return <BrowserInput {...props} />;
}
