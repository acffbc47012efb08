import { severities } from '@fleet/domain/report';
import type { Stats } from '@fleet/domain/stats';
import { taskTypes } from '@fleet/domain/task';
import { useTranslation } from 'react-i18next';
import { severityLook } from '../../ui/report-look';
import { Inline } from '../../ui/stack';
import { tones, useIsDesk, useTheme } from '../../ui/theme';
import { Breakdown, FigureKey, Share } from './figure-key';
import type { Links } from './use-links';

export function HeadlineFigures({ stats, open }: { stats: Stats; open: Links }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Inline wrap gap={useIsDesk() ? 'lg' : 'md'} align="stretch">
      <FigureKey
        label={t('stats.offline')}
        count={stats.offline}
        onPress={() => open.vehicles({ offline: true })}
      >
        <Share part={stats.offline} whole={stats.inZones} caption={t('stats.ofVehiclesInZones')} />
      </FigureKey>
      <FigureKey
        label={t('common.outsideZones')}
        count={stats.outsideZones}
        onPress={() => open.vehicles({ outsideZones: true })}
      >
        <Share
          part={stats.outsideZones}
          whole={stats.inZones + stats.outsideZones}
          caption={t('stats.ofAllVehicles')}
        />
      </FigureKey>
      <FigureKey
        label={t('stats.openReports')}
        count={stats.openReports}
        onPress={open.openReports}
      >
        <Breakdown
          parts={[...severities].reverse().map((severity) => ({
            label: t(`reports.severity.${severity}`),
            count: stats.openReportsBySeverity[severity],
            color: colors[tones[severityLook[severity].tone].ink],
          }))}
        />
      </FigureKey>
      <FigureKey
        label={t('stats.tasksDoneToday')}
        count={stats.tasksDoneToday}
        onPress={open.tasksDoneToday}
      >
        <Breakdown
          parts={taskTypes.map((type) => ({
            label: t(`tasks.type.${type}`),
            count: stats.tasksDoneTodayByType[type],
            color: colors.accent,
          }))}
        />
      </FigureKey>
    </Inline>
  );
}
