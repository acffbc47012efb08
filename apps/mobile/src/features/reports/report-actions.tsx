import type { IssueReport } from '@fleet/domain/report';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Inline } from '../../ui/stack';
import { ReopenSheet, ResolveSheet } from './step-sheets';
import { useReportStep } from './use-report-step';

export function ReportActions({ report }: { report: IssueReport }) {
  const { t } = useTranslation();
  const { take, attempt } = useReportStep(report.id);
  const [sheet, setSheet] = useState<'resolve' | 'reopen'>();
  const close = () => {
    attempt.reset();
    setSheet(undefined);
  };

  return (
    <>
      <FieldError message={attempt.problem} />
      <Inline wrap>
        {report.status === 'resolved' ? (
          <Button
            grow
            label={t('reports.page.reopen')}
            icon={RotateCcw}
            onPress={() => setSheet('reopen')}
          />
        ) : (
          <Button
            grow
            kind={report.status === 'open' ? 'plain' : 'trigger'}
            label={t('reports.page.resolve')}
            onPress={() => setSheet('resolve')}
          />
        )}
        {report.status === 'open' && (
          <Button
            grow
            kind="trigger"
            label={t('reports.page.start')}
            busy={attempt.busy}
            onPress={() => attempt.run(() => take('start'))}
          />
        )}
      </Inline>
      {sheet === 'resolve' && <ResolveSheet report={report} onClose={close} />}
      {sheet === 'reopen' && <ReopenSheet report={report} onClose={close} />}
    </>
  );
}
