import type { Notification } from '@fleet/domain/notification';
import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../data/use-inbox';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { QueryView } from '../../parts/query-view';
import { describeNotice } from '../../parts/work/describe-notice';
import { Badge } from '../../ui/badge';
import { DataList } from '../../ui/data-list';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useMarkRead } from './use-mark-read';

export function InboxScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const now = useNow();
  const inbox = useInbox();
  const newIds = useMarkRead(inbox.data?.items ?? []);

  const toEntry = ({ id, notice, createdAt }: Notification) => ({
    ...describeNotice(t, notice),
    id,
    when: format.ago(createdAt, now),
    badge: newIds.has(id) && <Badge tone="accent" label={t('inbox.unread')} />,
  });

  return (
    <Screen title={t('common.section.inbox')} back="/more" scroll={false} width="wide">
      <QueryView query={inbox}>
        {({ items }) => (
          <DataList
            label={t('common.section.inbox')}
            items={items.map(toEntry)}
            keyOf={({ id }) => id}
            onOpen={({ href }) => router.navigate(href)}
            renderRow={({ icon, title, detail, when, badge, href }) => (
              <Row
                icon={icon}
                title={title}
                subtitle={`${when} · ${detail}`}
                trailing={badge}
                onPress={() => router.navigate(href)}
              />
            )}
            columns={[
              {
                title: t('inbox.field.notice'),
                flex: 4,
                render: ({ icon, title, badge }) => (
                  <>
                    <Icon icon={icon} tone="accent" />
                    <Text variant="strong">{title}</Text>
                    {badge}
                  </>
                ),
              },
              { title: t('inbox.field.detail'), flex: 4, render: ({ detail }) => detail },
              { title: t('inbox.field.when'), render: ({ when }) => when },
            ]}
            onEndReached={inbox.hasNextPage ? () => void inbox.fetchNextPage() : undefined}
            loadingMore={inbox.isFetchingNextPage}
            empty={
              <EmptyState
                icon={Inbox}
                title={t('inbox.empty.title')}
                message={t('inbox.empty.message')}
                action={{
                  label: t('inbox.empty.action'),
                  onPress: () => router.navigate('/tasks'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
