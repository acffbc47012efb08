import { OptionRow, type OptionText } from './option-row';
import { TickMark } from './tick-mark';

interface Props extends OptionText {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ checked, onChange, ...text }: Props) {
  return (
    <OptionRow
      role="checkbox"
      checked={checked}
      onPress={() => onChange(!checked)}
      leading={<TickMark checked={checked} />}
      {...text}
    />
  );
}
