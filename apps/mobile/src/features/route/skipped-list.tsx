import { useTranslation } from 'react-i18next';
import { jobKey } from '../../sync/route/active-route';
import { Button } from '../../ui/button';
import { LongPanel } from '../../ui/long-panel';
import { Row } from '../../ui/row';
import type { Drive } from './use-drive';

export function SkippedList({ drive: { skipped, canPlan, putBack } }: { drive: Drive }) {
  const { t } = useTranslation();
  return (
    <LongPanel title={t('route.skipped.title')} items={skipped}>
      {(job) => (
        <Row
          key={jobKey(job)}
          title={job.qrCode}
          subtitle={job.task && t(`tasks.type.${job.task.type}`)}
          action={
            <Button
              label={t('route.skipped.putBack')}
              spokenLabel={t('route.skipped.putBackOne', { code: job.qrCode })}
              disabled={!canPlan}
              onPress={() => putBack(job)}
            />
          }
        />
      )}
    </LongPanel>
  );
}
