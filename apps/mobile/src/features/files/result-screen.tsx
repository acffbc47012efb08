import type { ImportKind, ImportReport } from '@fleet/domain/files';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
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
  const router = useRouter();
  const { counts, refused, uninvited = [] } = report;
  const leave = () => (router.canGoBack() ? router.back() : router.replace('/files'));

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
