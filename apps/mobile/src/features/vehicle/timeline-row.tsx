import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/dotted';
import { useFormat } from '../../i18n/format';
import { refusalText } from '../../i18n/refusal-text';
import { NotSentBadge } from '../../parts/report-row';
import { Badge } from '../../ui/badge';
import { commandIcons, CommandStateBadge } from '../../ui/command-look';
import { ReportMark, reportStatusLook } from '../../ui/report-look';
import { Row, type RowProps } from '../../ui/row';
import { StatusMark } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import type { TimelineEntry } from './use-timeline';

interface Telling extends RowProps {
  /** What the person wrote, or why a command failed. */
  words?: string | null;
}

export const TimelineRow = memo(function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { words, subtitle, children, ...row } = useTelling(entry);
  const who = entry.staffName ?? t('vehicle.timeline.automatic');
  return (
    <Row {...row} subtitle={dotted(format.time(entry.at), who, subtitle)}>
      {words ? <Text variant="small">{words}</Text> : null}
      {children}
      {entry.isUnsent && <NotSentBadge />}
    </Row>
  );
});

function useTelling(entry: TimelineEntry): Telling {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();

  switch (entry.type) {
    case 'status': {
      const { from, to, at, receivedAt, superseded, movedTo, receiverName } = entry;
      const move = receiverName
        ? t('van.movedToVanOf', { name: receiverName })
        : t('van.moved.depot');
      return {
        title: movedTo ? move : t(`common.status.${to}`),
        subtitle:
          from && !movedTo
            ? t('vehicle.timeline.was', { status: t(`common.status.${from}`) })
            : undefined,
        words: entry.cause === 'report' ? t('vehicle.timeline.byReport') : entry.note,
        leading: <StatusMark status={to} offline={superseded} />,
        children: (
          <>
            {receivedAt && differenceInMinutes(receivedAt, at) > 0 ? (
              <Text variant="small" tone="inkMuted">
                {t('vehicle.timeline.arrived', { time: format.dateTime(receivedAt) })}
              </Text>
            ) : null}
            {superseded && <Badge label={t('vehicle.timeline.superseded')} />}
          </>
        ),
      };
    }
    case 'report':
      return {
        title: t('vehicle.timeline.reported', {
          category: t(`reports.category.${entry.category}`),
        }),
        words: entry.description,
        leading: <ReportMark {...entry} />,
        onPress: () => router.push(`/reports/${entry.id}`),
      };
    case 'reportStep':
      return {
        title: t(`vehicle.timeline.step.${entry.status}`, {
          category: t(`reports.category.${entry.category}`),
        }),
        words: entry.note,
        icon: reportStatusLook[entry.status].icon,
        onPress: () => router.push(`/reports/${entry.reportId}`),
      };
    case 'search':
      return { title: t('followUp.search.notFound'), words: entry.address, icon: SearchX };
    case 'command':
      return {
        title: t(`scan.command.${entry.kind}`),
        words: entry.failure && refusalText(entry.failure),
        icon: commandIcons[entry.kind],
        trailing: <CommandStateBadge state={entry.state} />,
      };
  }
}
