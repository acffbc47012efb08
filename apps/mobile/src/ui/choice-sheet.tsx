import { searchFor } from '@fleet/domain/spelling';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, type Choice, type ChoiceValue } from './choice-list';
import { SearchField } from './search-field';
import { Sheet } from './sheet';

interface Props<Value> {
  title: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

const searchableFrom = 12;

/** Asks for one of a list, and closes on the answer. */
export function ChoiceSheet<Value extends ChoiceValue>(props: Props<Value>) {
  const { title, options, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSought = searchFor(search);

  return (
    <Sheet open title={title} onClose={onClose}>
      {options.length >= searchableFrom && (
        <SearchField label={t('common.findByName')} value={search} onChangeText={setSearch} />
      )}
      <ChoiceList
        label={title}
        options={options.filter(({ label }) => isSought(label))}
        value={value}
        onChange={(chosen) => {
          onClose();
          onChange(chosen);
        }}
      />
    </Sheet>
  );
}
