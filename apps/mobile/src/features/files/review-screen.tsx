import type { ColumnChoices, ImportKind, ImportReport } from '@fleet/domain/files';
import type { Unit } from '@fleet/domain/unit';
import { inTreeOrder } from '@fleet/domain/unit-tree';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { refusalText } from '../../i18n/refusal-text';
import { QueryView } from '../../parts/query-view';
import { SubmitKey } from '../../parts/submit-key';
import { refusalOf } from '../../sync/failure';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Toggle } from '../../ui/toggle';
import { ColumnPanel } from './column-panel';
import { RemarkPanel, SamplePanel } from './entry-panels';
import { OutcomeCounts } from './outcome-counts';
import { ResultScreen } from './result-screen';
import { UnitPanel } from './unit-panel';
import type { ChosenFile } from './use-chosen-file';
import { useImport } from './use-import';
import { ZonePreview } from './zone-preview';

interface Props {
  kind: ImportKind;
  file: ChosenFile;
  units: Unit[];
  onChoose: () => void;
}

/** Zones must have a unit. People and vehicles get one unasked only where there is no other. */
function firstUnitId(kind: ImportKind, units: Unit[]) {
  return kind === 'zones' || units.length === 1 ? inTreeOrder(units)[0]?.id : undefined;
}

const hasOpenFields = ({ match }: ImportReport) => match?.fields.some(({ isOpen }) => isOpen);

export function ReviewScreen({ kind, file, units, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [unitId, setUnitId] = useState(firstUnitId(kind, units) ?? null);
  const [columns, setColumns] = useState<ColumnChoices>({});
  const [invite, setInvite] = useState(true);
  const { preview, result, attempt, start } = useImport(kind, file, { unitId, columns });

  const another = { icon: FileUp, label: t('files.chooseAnother'), onPress: onChoose };
  const header = {
    title: t(`files.importOf.${kind}`),
    subtitle: file.name,
    actions: <IconButton kind="housing" disabled={attempt.busy} {...another} />,
  };
  if (result) return <ResultScreen {...header} kind={kind} report={result} />;

  const refusal = refusalOf(preview.error);
  const count = preview.data ? preview.data.counts.added + preview.data.counts.changed : 0;
  function mainKey() {
    if (refusal) return <Button kind="trigger" {...another} />;
    if (!preview.data || hasOpenFields(preview.data)) return undefined;
    if (count === 0) return <Button kind="trigger" {...another} />;
    return (
      <SubmitKey
        label={t(`files.confirm.${kind}`, { count, total: format.number(count) })}
        attempt={{ ...attempt, busy: attempt.busy || preview.isPlaceholderData }}
        onSubmit={() => start({ invite })}
      />
    );
  }

  const findings = (report: ImportReport) => (
    <>
      <OutcomeCounts title={t('files.preview')} counts={report.counts} />
      <ZonePreview report={report} />
      <RemarkPanel
        kind={kind}
        title={t('files.farAway')}
        tone="caution"
        remarks={report.warnings}
      />
      <UnitPanel kind={kind} units={units} value={unitId} onChange={setUnitId} />
      {kind === 'staff' && report.counts.added > 0 && (
        <Panel>
          <Toggle
            label={t('files.invite')}
            hint={t('files.inviteHint')}
            value={invite}
            onChange={setInvite}
          />
        </Panel>
      )}
      <RemarkPanel kind={kind} title={t('files.leftOut')} tone="danger" remarks={report.refused} />
      <SamplePanel sample={report.sample} total={count} />
    </>
  );

  return (
    <Screen {...header} back="/files" footer={mainKey()}>
      {refusal ? (
        <EmptyState
          tone="danger"
          icon={FileX}
          title={t('files.unreadable')}
          message={refusalText(refusal)}
        />
      ) : (
        <QueryView query={preview}>
          {(report) => (
            <>
              {hasOpenFields(report) ? (
                <Banner message={t('files.matchColumns')} />
              ) : (
                findings(report)
              )}
              {report.match && (
                <ColumnPanel
                  match={report.match}
                  onChoose={(field, column) => setColumns({ ...columns, [field]: column })}
                />
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
