import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { OptionRow, type OptionText } from './option-row';
import { TickMark } from './tick-mark';

export type ChoiceValue = string | number | null;

export interface Choice<Value> extends OptionText {
  value: Value;
  icon?: LucideIcon;
  leading?: ReactNode;
}

interface ListProps<Value> {
  /** Spoken only: the sheet or the panel around the list shows the question. */
  label: string;
  options: readonly Choice<Value>[];
  error?: string;
}

export function ChoiceList<Value extends ChoiceValue>({
  value,
  onChange,
  ...list
}: ListProps<Value> & {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}) {
  return (
    <Choices {...list} role="radio" isChosen={(option) => option === value} onPress={onChange} />
  );
}

export function MultiChoiceList<Value extends ChoiceValue>({
  values,
  onChange,
  ...list
}: ListProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }) {
  const isChosen = (option: Value) => values.includes(option);
  const toggle = (option: Value) =>
    onChange(isChosen(option) ? values.filter((other) => other !== option) : [...values, option]);
  return <Choices {...list} role="checkbox" isChosen={isChosen} onPress={toggle} />;
}

interface ChoicesProps<Value> extends ListProps<Value> {
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

function Choices<Value extends ChoiceValue>(props: ChoicesProps<Value>) {
  const { label, options, error, role, isChosen, onPress } = props;
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.list}>
      {options.map(({ value, icon, leading, ...text }) => (
        <OptionRow
          key={String(value)}
          {...text}
          role={role}
          checked={isChosen(value)}
          highlighted={isChosen(value)}
          onPress={() => onPress(value)}
          leading={leading ?? (icon && <Icon icon={icon} tone="accent" />)}
          trailing={<TickMark checked={isChosen(value)} round={role === 'radio'} />}
        />
      ))}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 2 } });
