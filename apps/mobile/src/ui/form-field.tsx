import { isRefusalCode } from '@fleet/domain/refusal';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { refusalText } from '../i18n/refusal-text';
import { TextField, type TextFieldProps } from './text-field';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldErrorText(fieldState.error) ?? error}
      {...rest}
    />
  );
}

/** A field's error is a refusal code, or already a sentence. */
export function fieldErrorText(error: { message?: string } | undefined): string | undefined {
  const message = error?.message;
  return message && isRefusalCode(message) ? refusalText({ code: message }) : message;
}
