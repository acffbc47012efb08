import type { ModelRange } from '@fleet/domain/registration';
import { useQuery } from '@tanstack/react-query';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTRPC } from '../../data/root';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { DataList } from '../../ui/data-list';
import { Row } from '../../ui/row';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { RangeSheet } from './range-sheet';

export function ModelList() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(useTRPC().vehicles.models.queryOptions());
  const [opened, setOpened] = useState<ModelRange>();
  const rangeOf = ({ fullRangeKm }: ModelRange) => format.distance(fullRangeKm * 1000);

  return (
    <>
      <QueryView query={query}>
        {(models) => (
          <DataList
            label={t('registry.tab.models')}
            items={models}
            keyOf={({ name }) => name}
            onOpen={setOpened}
            empty={
              <EmptyState
                icon={Gauge}
                title={t('registry.models.empty.title')}
                message={t('registry.models.empty.message')}
              />
            }
            renderRow={(model) => (
              <Row
                icon={Gauge}
                title={model.name}
                subtitle={t('registry.models.fullRange')}
                trailing={<Text variant="strong">{rangeOf(model)}</Text>}
                onPress={() => setOpened(model)}
              />
            )}
            columns={[
              { title: t('registry.model'), render: ({ name }) => name },
              { title: t('registry.models.fullRange'), render: rangeOf },
            ]}
          />
        )}
      </QueryView>
      {opened && <RangeSheet model={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
