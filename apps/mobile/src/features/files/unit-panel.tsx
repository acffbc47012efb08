import type { ImportKind } from '@fleet/domain/files';
import type { Unit } from '@fleet/domain/unit';
import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { unitChoices } from '../../parts/unit-choices';
import { Panel } from '../../ui/panel';
import { ChoiceRow } from './choice-row';

interface Props {
  kind: ImportKind;
  units: Unit[];
  value: string | null;
  onChange: (unitId: string | null) => void;
}

export function UnitPanel({ kind, units, value, onChange }: Props) {
  const { t } = useTranslation();
  if (units.length === 0) return null;
  const none = kind === 'zones' ? [] : [{ value: null, label: t('files.noUnit') }];
  return (
    <Panel flush>
      <ChoiceRow<string | null>
        icon={Network}
        title={units.find(({ id }) => id === value)?.name ?? t('files.noUnit')}
        subtitle={t(`files.unitHint.${kind}`)}
        question={t('files.field.unit')}
        options={[...none, ...unitChoices(units)]}
        value={value}
        onChange={onChange}
      />
    </Panel>
  );
}
