import { maxCapacity } from '@fleet/domain/shift';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../ui/checkbox';
import { Chip } from '../../ui/chip';
import { taskIcons } from '../../parts/work/looks';
import { Panel } from '../../ui/panel';
import { Inline, Stack } from '../../ui/stack';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import type { Setup } from './use-setup';

export function WorkPanel({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const { othersCount, begunCount } = setup;
  return (
    <Panel title={t('shift.work')}>
      <Inline wrap>
        {setup.types.map(({ type, count, isChosen }) => (
          <Chip
            key={type}
            icon={taskIcons[type]}
            label={t('shift.workOfType', { type: t(`tasks.type.${type}`), total: count })}
            selected={isChosen}
            onPress={() => setup.chooseType(type, !isChosen)}
          />
        ))}
      </Inline>
      {othersCount > 0 && (
        <Toggle
          label={t('shift.takeOver')}
          hint={t('shift.takeOverHint', { count: othersCount })}
          value={setup.request.takeOver}
          onChange={setup.setTakeOver}
        />
      )}
      {begunCount > 0 && (
        <Text variant="small" tone="inkMuted">
          {t('shift.begun', { count: begunCount })}
        </Text>
      )}
    </Panel>
  );
}

export function CrewsPanel({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const heading = setup.request.crews.length > 0 && (
    <Text variant="label" tone="inkMuted">
      {t('shift.capacityHeading')}
    </Text>
  );
  return (
    <Panel title={t('shift.crews')} action={heading}>
      {setup.crews.length === 0 && <Text tone="inkMuted">{t('shift.noCrews')}</Text>}
      {setup.crews.map(({ staffId, name, capacity, isChosen }) => (
        <Inline key={staffId} gap="md">
          <Stack grow>
            <Checkbox
              label={name}
              checked={isChosen}
              onChange={(on) => setup.chooseCrew(staffId, on)}
            />
          </Stack>
          {isChosen && (
            <Stepper
              label={t('shift.capacity', { name })}
              value={capacity}
              min={1}
              max={maxCapacity}
              step={5}
              onChange={(value) => setup.setCapacity(staffId, value)}
            />
          )}
        </Inline>
      ))}
    </Panel>
  );
}
