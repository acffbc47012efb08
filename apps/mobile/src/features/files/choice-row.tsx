import { useState } from 'react';
import { ChoiceList, type Choice } from '../../ui/choice-list';
import { Row, type RowProps } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

interface Props<Value> extends RowProps {
  question: string;
  options: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row that shows a choice, and opens a sheet to change it. */
export function ChoiceRow<Value extends string | number | null>(props: Props<Value>) {
  const { question, options, value, onChange, ...row } = props;
  const [isOpen, setIsOpen] = useState(false);
  function choose(chosen: Value) {
    setIsOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} title={question} onClose={() => setIsOpen(false)}>
        <ChoiceList label={question} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
