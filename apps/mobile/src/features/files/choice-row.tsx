import { useState } from 'react';
import type { Choice, ChoiceValue } from '../../ui/choice-list';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Row, type RowProps } from '../../ui/row';

interface Props<Value> extends RowProps {
  question: string;
  options: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row that shows a choice, and opens a sheet to change it. */
export function ChoiceRow<Value extends ChoiceValue>(props: Props<Value>) {
  const { question, options, value, onChange, ...row } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={question}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
