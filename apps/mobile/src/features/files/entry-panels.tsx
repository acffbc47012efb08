import type { ImportKind, ImportReport, Remark } from '@fleet/domain/files';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { refusalText } from '../../i18n/refusal-text';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { LongPanel } from '../../ui/long-panel';
import { Row } from '../../ui/row';

interface RemarkProps {
  kind: ImportKind;
  title: string;
  tone: 'danger' | 'caution';
  remarks: Remark[];
}

export function RemarkPanel({ kind, title, tone, remarks }: RemarkProps) {
  const { t } = useTranslation();
  return (
    <LongPanel title={title} items={remarks}>
      {({ number, name, column, refusal }) => {
        const place = t(kind === 'zones' ? 'files.shape' : 'files.row', { number });
        const message = refusalText(refusal);
        return (
          <Row
            key={number}
            leading={<Icon icon={tone === 'danger' ? CircleAlert : TriangleAlert} tone={tone} />}
            title={name ? `${place} · ${name}` : place}
            subtitle={column ? t('files.inColumn', { column, message }) : message}
          />
        );
      }}
    </LongPanel>
  );
}

export function SamplePanel({ sample, total }: Pick<ImportReport, 'sample'> & { total: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title =
    sample.length < total
      ? t('files.firstGoingIn', { shown: sample.length, total: format.number(total) })
      : t('files.goingIn');
  return (
    <LongPanel title={title} items={sample}>
      {({ number, name, facts, outcome }) => (
        <Row
          key={number}
          title={name}
          subtitle={dotted(...facts)}
          trailing={
            <Badge
              label={t(`files.outcome.${outcome}`)}
              tone={outcome === 'added' ? 'good' : 'accent'}
            />
          }
        />
      )}
    </LongPanel>
  );
}
