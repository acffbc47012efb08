import type { Registration } from '@fleet/domain/registration';
import { readSticker } from '@fleet/domain/sticker';
import { vehicleTypes } from '@fleet/domain/vehicle';
import { useQuery } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings, useUnits } from '../../data/organisation';
import { useTRPC } from '../../data/root';
import { unitChoices } from '../../parts/unit-choices';
import { Chip, ChipRow } from '../../ui/chip';
import { ChoiceList } from '../../ui/choice-list';
import { FormField } from '../../ui/form-field';
import { Labelled } from '../../ui/labelled';
import { Panel } from '../../ui/panel';
import { Segmented } from '../../ui/segmented';
import { vehicleTypeIcons } from '../../ui/status';
import { ScannableField } from './scannable-field';

interface Props {
  control: Control<Registration>;
  /** Inside a zone, a vehicle's unit is the zone's. */
  isInZone?: boolean;
}

export function VehicleFields({ control, isInZone }: Props) {
  const { t } = useTranslation();
  const patterns = useSettings().data?.qrPatterns ?? [];
  const units = useUnits().data ?? [];
  const models = useQuery(useTRPC().vehicles.models.queryOptions()).data ?? [];
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: model, onChange: setModel } = useController({ control, name: 'model' }).field;
  const { value: unitId, onChange: setUnitId } = useController({ control, name: 'unitId' }).field;
  const noUnit = { value: null, label: t('common.none'), hint: t('registry.noHomeUnitHint') };

  return (
    <>
      <Panel>
        <ScannableField
          control={control}
          name="qrCode"
          label={t('registry.code')}
          hint={t('registry.codeHint')}
          scanLabel={t('registry.scanCode')}
          read={(text) => readSticker(text, patterns).code}
        />
        <ScannableField
          control={control}
          name="iotDeviceId"
          label={t('registry.device')}
          hint={t('registry.deviceHint')}
          scanLabel={t('registry.scanDevice')}
          read={(text) => text}
        />
      </Panel>
      <Panel>
        <Labelled label={t('registry.type')}>
          <Segmented
            label={t('registry.type')}
            options={vehicleTypes.map((value) => ({
              value,
              label: t(`common.vehicleType.${value}`),
              icon: vehicleTypeIcons[value],
            }))}
            value={type}
            onChange={setType}
          />
        </Labelled>
        <FormField control={control} name="model" label={t('registry.model')} autoCorrect={false} />
        {models.length > 0 && (
          <ChipRow>
            {models.map(({ name }) => (
              <Chip
                key={name}
                label={name}
                selected={name === model}
                onPress={() => setModel(name)}
              />
            ))}
          </ChipRow>
        )}
      </Panel>
      {!isInZone && units.length > 0 && (
        <Panel title={t('registry.homeUnit')}>
          <ChoiceList
            label={t('registry.homeUnit')}
            options={[...unitChoices(units), noUnit]}
            value={unitId}
            onChange={setUnitId}
          />
        </Panel>
      )}
    </>
  );
}
