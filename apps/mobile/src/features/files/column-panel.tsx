import { unreadColumns, type ColumnMatch, type SheetField } from '@fleet/domain/files';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/dotted';
import { Badge } from '../../ui/badge';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { ChoiceRow } from './choice-row';

interface Props {
  match: ColumnMatch;
  onChoose: (field: SheetField, column: number | null) => void;
}

export function ColumnPanel({ match, onChoose }: Props) {
  const { t } = useTranslation();
  const unread = unreadColumns(match);
  const none = { value: null, label: t('files.noColumn') };
  const columns = match.columns.flatMap(({ title, example }, index) => {
    const label = title || t('files.untitled', { number: index + 1 });
    return title || example ? { value: index + 1, label, hint: example } : [];
  });

  return (
    <>
      <Panel title={t('files.columns')} flush>
        {match.fields.map(({ field, column, isOptional, isOpen }) => {
          const name = t(`files.field.${field}`);
          const chosen = columns.find(({ value }) => value === column);
          const source = chosen ? dotted(chosen.label, chosen.hint) : none.label;
          return (
            <ChoiceRow<number | null>
              key={field}
              title={name}
              subtitle={isOpen ? undefined : source}
              trailing={isOpen && <Badge tone="caution" label={t('files.chooseColumn')} />}
              question={t('files.columnFor', { field: name })}
              options={isOptional ? [...columns, none] : columns}
              value={isOpen ? undefined : column}
              onChange={(place) => onChoose(field, place)}
            />
          );
        })}
      </Panel>
      {unread.length > 0 && (
        <Text variant="small" tone="inkMuted">
          {t('files.unread', { titles: unread.join(', ') })}
        </Text>
      )}
    </>
  );
}
