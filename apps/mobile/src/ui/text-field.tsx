import { FieldError } from './field-error';
import { Labelled } from './labelled';
import { Text } from './text';
import { TextInput, type InputProps } from './text-input';
import { makeStyles, radius, size, space, typography, useTheme } from './theme';

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Labelled label={label}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.inkMuted}
        cursorColor={colors.accent}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" tone="inkMuted">
          {hint}
        </Text>
      ) : null}
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.strong.fontSize,
    minHeight: size.target + space.xs,
    padding: space.md,
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
    outlineOffset: -1,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderWidth: 2, borderColor: colors.danger, padding: space.md - 1 },
}));
