import { auditSubjects, type AuditSubject } from '@fleet/domain/audit';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Network from 'lucide-react-native/icons/network';
import Scooter from 'lucide-react-native/icons/scooter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import type { Outputs } from '../../sync/api';
import { Chip, ChipRow } from '../../ui/chip';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { detailsOf, headlineOf } from './audit-words';

type Entry = Outputs['audit']['list']['items'][number];

const icons = { staff: UsersRound, unit: Network, zone: LandPlot, vehicle: Scooter, model: Gauge };

export function AuditScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams();
  const chosen = auditSubjects.find((subject) => subject === params.subject);
  const title = t('common.section.audit');

  const filters = [undefined, ...auditSubjects].map((subject) => (
    <Chip
      key={subject ?? 'all'}
      label={subject ? t(`admin.audit.subjects.${subject}`) : t('common.all')}
      selected={subject === chosen}
      onPress={() => router.setParams({ subject })}
    />
  ));
  return (
    <RoleGate needs="admin" title={title}>
      <Screen
        title={title}
        back="/more"
        width="wide"
        scroll={false}
        toolbar={<ChipRow>{filters}</ChipRow>}
      >
        <AuditList subject={chosen} />
      </Screen>
    </RoleGate>
  );
}

function AuditList({ subject }: { subject: AuditSubject | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useInfiniteQuery(
    useTRPC().audit.list.infiniteQueryOptions(
      { subject },
      { getNextPageParam: ({ nextCursor }) => nextCursor, staleTime: 0 },
    ),
  );
  const authorOf = ({ staffName }: Entry) => staffName ?? t('admin.audit.commandLine');
  const details = (entry: Entry) =>
    entry.changes.length > 0 && <Text variant="small">{detailsOf(t, entry)}</Text>;

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <DataList
          label={t('common.section.audit')}
          items={pages.flatMap(({ items }) => items)}
          keyOf={({ id }) => id}
          onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
          loadingMore={query.isFetchingNextPage}
          empty={
            <EmptyState
              icon={ScrollText}
              title={t('admin.audit.empty.title')}
              message={t('admin.audit.empty.message')}
            />
          }
          renderRow={(entry) => (
            <Row
              icon={icons[entry.subject]}
              title={headlineOf(t, entry)}
              subtitle={`${authorOf(entry)} · ${format.dateTime(entry.at)}`}
            >
              {details(entry)}
            </Row>
          )}
          columns={[
            { title: t('admin.audit.what'), flex: 2, render: (entry) => headlineOf(t, entry) },
            { title: t('admin.audit.details'), flex: 3, render: details },
            { title: t('admin.audit.who'), render: authorOf },
            { title: t('admin.audit.when'), render: ({ at }) => format.dateTime(at) },
          ]}
        />
      )}
    </QueryView>
  );
}
