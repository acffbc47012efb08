import { modelRangeSchema, type ModelRange } from '@fleet/domain/registration';
import { useQuery } from '@tanstack/react-query';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useClient, useTRPC } from '../../data/root';
import { useSave } from '../../data/use-save';
import { useFormat } from '../../i18n/format';
import { QueryView } from '../../parts/query-view';
import { SubmitKey } from '../../parts/submit-key';
import { DataList } from '../../ui/data-list';
import { FormField } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { schemaResolver } from '../../ui/schema-resolver';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';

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

/** Many keypads offer only a decimal comma. */
const typedRangeSchema = modelRangeSchema.extend({
  fullRangeKm: z
    .string()
    .transform((typed) => Number(typed.replace(',', '.')))
    .pipe(modelRangeSchema.shape.fullRangeKm),
});

function RangeSheet({ model, onClose }: { model: ModelRange; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { save, attempt } = useSave('vehicles', onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: schemaResolver(typedRangeSchema),
    defaultValues: { name: model.name, fullRangeKm: String(model.fullRangeKm) },
  });
  const submit = handleSubmit((range) =>
    save(t('registry.models.saved'), () => api.vehicles.setModelRange.mutate(range)),
  );

  return (
    <Sheet
      open
      title={model.name}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitKey label={t('common.save')} attempt={attempt} onSubmit={submit} />}
    >
      <FormField
        control={control}
        name="fullRangeKm"
        label={t('registry.models.field')}
        hint={t('registry.models.hint')}
        inputMode="decimal"
      />
    </Sheet>
  );
}
