import { filterVehicles } from '@fleet/domain/vehicle-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFleetLoaded } from '../../../data/fleet';
import { useNow } from '../../../i18n/use-now';
import { VehicleFilterChips } from '../../../parts/vehicle-filter-chips';
import { Screen } from '../../../ui/screen';
import type { HeaderProps } from '../../../ui/screen-header';
import { Segmented } from '../../../ui/segmented';
import { Inline, Stack } from '../../../ui/stack';
import { LoadingState } from '../../../ui/states';
import { useIsDesk } from '../../../ui/theme';
import { LassoMap } from './lasso-map';
import { MatchingList, SelectedList } from './pick-lists';
import { ways, type Selection } from './use-selection';

interface Props extends HeaderProps {
  selection: Selection;
  /** Comes before the ways of choosing. */
  typeChoice?: ReactNode;
  footer: ReactNode;
}

/** Chooses vehicles by filter, by lasso, or from a list that Scan hands over. */
export function PickerScreen({ selection, typeChoice, ...screen }: Props) {
  const { t } = useTranslation();
  const isLoaded = useIsFleetLoaded();
  const Choices = useIsDesk() ? Inline : Stack;
  const { way, filter } = selection;
  const matching = filterVehicles(selection.fleet, filter, useNow());
  const total = selection.vehicles.length;

  const toolbar = (
    <>
      <Choices gap="md" justify="space-between">
        {typeChoice}
        <Segmented
          label={t('batches.pick.ways')}
          options={ways.map((value) => ({ value, label: t(`batches.pick.${value}`, { total }) }))}
          value={way}
          onChange={selection.setWay}
        />
      </Choices>
      {way !== 'selected' && <VehicleFilterChips filter={filter} onChange={selection.setFilter} />}
    </>
  );
  const content = {
    filter: <MatchingList selection={selection} matching={matching} />,
    lasso: <LassoMap selection={selection} matching={matching} />,
    selected: <SelectedList selection={selection} />,
  };

  return (
    <Screen {...screen} scroll={false} width="wide" toolbar={toolbar}>
      {isLoaded ? content[way] : <LoadingState />}
    </Screen>
  );
}
