import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { Inline } from './stack';
import { TextInput } from './text-input';
import { makeStyles, radius, size, typography } from './theme';

interface Props {
  /** Spoken only. */
  label: string;
  /** NaN while the field is empty. */
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
}

/** A whole number to step through or to type. A typed one may be out of range: the form says so. */
export function Stepper({ label, value, onChange, min, max, step }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInRange = value >= min && value <= max;
  const steps = (value || 0) / step;
  const goTo = (count: number) => onChange(Math.min(Math.max(count * step, min), max));

  return (
    <Inline gap="xs">
      <IconButton
        icon={Minus}
        label={t('common.lower', { label })}
        disabled={value <= min}
        onPress={() => goTo(Math.ceil(steps) - 1)}
      />
      <TextInput
        aria-label={label}
        aria-invalid={!isInRange}
        inputMode="numeric"
        selectTextOnFocus
        maxLength={4}
        maxFontSizeMultiplier={1.5}
        value={Number.isNaN(value) ? '' : String(value)}
        onChangeText={(text) => onChange(Number.parseInt(text, 10))}
        style={[styles.input, !isInRange && styles.invalid]}
      />
      <IconButton
        icon={Plus}
        label={t('common.raise', { label })}
        disabled={value >= max}
        onPress={() => goTo(Math.floor(steps) + 1)}
      />
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    width: 56,
    height: size.target,
    fontFamily: typography.strong.fontFamily,
    fontSize: typography.strong.fontSize,
    textAlign: 'center',
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
