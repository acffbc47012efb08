import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<NativeTextInput> };

const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** A bottom sheet rises above the keyboard only for its own kind of input. */
export function TextInput(props: InputProps) {
  const inSheet = useBottomSheetInternal(true) !== null;
  return inSheet ? <SheetTextInput {...props} /> : <NativeTextInput {...props} />;
}
