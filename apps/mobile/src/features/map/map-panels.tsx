import { isWithin, type Bounds } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { VehicleFilter } from '@fleet/domain/vehicle-filter';
import { memo, useCallback, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Sheet } from '../../ui/sheet';
import { SummarySheet } from '../../ui/summary-sheet';
import { Text } from '../../ui/text';
import { makeStyles, space, useIsDesk } from '../../ui/theme';
import { VehicleList } from './vehicle-list';
import { VehicleSummary } from './vehicle-summary';

/** Everything in view, or the vehicles with these ids. */
export type Listing = 'inView' | string[];

type Summary = ComponentProps<typeof VehicleSummary>;

interface Props {
  filter: VehicleFilter;
  bounds: Bounds | undefined;
  summary: Summary | undefined;
  listing: Listing | undefined;
  onCloseListing: () => void;
  onSelect: (id: string) => void;
}

const rowsUnderSummary = 7;

/** The summary and the lists: a panel beside the map at a desk, and sheets over it on a phone. */
export function MapPanels({ filter, bounds, summary, listing, onCloseListing, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const isInView = useCallback(
    (vehicle: Vehicle) => bounds !== undefined && isWithin(bounds, vehicle),
    [bounds],
  );
  const summaryLabel = t('map.summary.label', { code: summary?.vehicle.qrCode ?? '' });

  return (
    <>
      {isDesk && (
        <View style={styles.panel}>
          {summary && (
            <View role="region" aria-label={summaryLabel} style={styles.summary}>
              <VehicleSummary {...summary} />
            </View>
          )}
          <ScrollView
            role="region"
            aria-label={t('map.list.inView')}
            contentContainerStyle={styles.list}
          >
            <Text role="heading" aria-level={2} variant="title">
              {t('map.list.inView')}
            </Text>
            {bounds && (
              <VehicleList
                filter={filter}
                isListed={isInView}
                onSelect={onSelect}
                rowsInSight={summary && rowsUnderSummary}
              />
            )}
          </ScrollView>
        </View>
      )}
      {!isDesk && summary && <PhoneSummary label={summaryLabel} {...summary} />}
      {listing && (
        <Sheet
          open
          title={t(listing === 'inView' ? 'map.list.inView' : 'map.list.here')}
          onClose={onCloseListing}
        >
          <VehicleList
            filter={filter}
            isListed={listing === 'inView' ? isInView : ({ id }) => listing.includes(id)}
            onSelect={(id) => {
              onCloseListing();
              onSelect(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const PhoneSummary = memo(function PhoneSummary({
  label,
  ...summary
}: Summary & { label: string }) {
  return (
    <SummarySheet open label={label} onClose={summary.onClose}>
      <VehicleSummary {...summary} />
    </SummarySheet>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  panel: { width: 400, borderLeftWidth: 1, borderColor: colors.line },
  summary: {
    padding: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  list: { gap: space.xs, padding: space.lg },
}));
