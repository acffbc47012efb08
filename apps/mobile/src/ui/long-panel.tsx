import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { Panel } from './panel';
import { Row } from './row';

interface Props<Item> {
  title?: string;
  items: readonly Item[];
  shownAtFirst?: number;
  children: (item: Item) => ReactNode;
}

const shownPerPress = 50;

/** A panel of rows that shows the first few, and more on request. With none, it draws nothing. */
export function LongPanel<Item>({ title, items, shownAtFirst = 5, children }: Props<Item>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(shownAtFirst);
  if (items.length === 0) return null;

  return (
    <Panel title={title} flush>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Row
          title={t('common.andMore', { total: format.number(items.length - shown) })}
          onPress={() => setShown(shown + shownPerPress)}
        />
      )}
    </Panel>
  );
}
