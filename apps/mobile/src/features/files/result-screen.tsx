import type { ImportKind, ImportReport } from '@fleet/domain/files';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import type { HeaderProps } from '../../ui/screen-header';
import { RemarkPanel } from './entry-panels';
import { OutcomeCounts } from './outcome-counts';

interface Props extends HeaderProps {
  kind: ImportKind;
  report: ImportReport;
}

export function ResultScreen({ kind, report, ...header }: Props) {
  const { t } = useTranslation();
  const { counts, refused, uninvited = [] } = report;
  const leave = () => goBack('/files');

  return (
    <Screen
      {...header}
      back="/files"
      footer={<Button kind="trigger" label={t('common.done')} onPress={leave} />}
    >
      <Banner
        tone="good"
        title={t('files.finished')}
        message={refused.length > 0 ? t('files.mendAndRepeat') : undefined}
      />
      {uninvited.length > 0 && (
        <Banner
          tone="caution"
          title={t('files.uninvited')}
          message={t('files.uninvitedHint', { addresses: uninvited.join(', ') })}
        />
      )}
      <OutcomeCounts counts={counts} />
      <RemarkPanel kind={kind} title={t('files.leftOut')} tone="danger" remarks={refused} />
    </Screen>
  );
}
