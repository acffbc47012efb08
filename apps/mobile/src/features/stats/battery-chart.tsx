import { batteryBuckets, type BatteryBucket, type Stats } from '@fleet/domain/stats';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Panel } from '../../ui/panel';
import { statusLook } from '../../ui/status';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';
import type { Links } from './use-links';
import { shareOf } from './shapes';

const fills: Record<BatteryBucket, string> = {
  '0-10': statusLook.needs_charging.fill,
  '11-20': statusLook.low_battery.fill,
  '21-50': '#7FB33B',
  '51-100': statusLook.available.fill,
};

export function BatteryChart({ stats: { byBattery }, open }: { stats: Stats; open: Links }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const largest = Math.max(...batteryBuckets.map(({ name }) => byBattery[name]));
  const { unknown } = byBattery;

  return (
    <Panel title={t('stats.battery')} style={styles.panel}>
      <View style={styles.chart}>
        {batteryBuckets.map(({ name, min, max }) => {
          const label = t('stats.batteryRange', { min, max });
          const value = format.number(byBattery[name]);
          const share = shareOf(byBattery[name], largest);
          return (
            <Pressable
              key={name}
              role="button"
              aria-label={t('stats.figure', {
                label: t('common.batteryLevel', { percent: label }),
                value,
              })}
              onPress={() => open.vehicles({ batteryMin: min, batteryMax: max })}
              style={({ hovered, pressed }) => [
                styles.bucket,
                hovered && styles.hovered,
                pressed && styles.pressed,
              ]}
            >
              <View style={{ flexGrow: 1 - share }} />
              <Text variant="title" centered>
                {value}
              </Text>
              {share > 0 && (
                <View style={[styles.column, { flexGrow: share, backgroundColor: fills[name] }]} />
              )}
              <View style={styles.axis}>
                <Text variant="label" tone="inkMuted" centered>
                  {label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      {unknown > 0 && (
        <Text variant="small" tone="inkMuted">
          {t('stats.batteryUnknown', { count: unknown, total: format.number(unknown) })}
        </Text>
      )}
    </Panel>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 200, flexDirection: 'row' },
  bucket: { flex: 1, borderRadius: radius.badge },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.accentWash },
  column: {
    minHeight: 4,
    marginTop: space.xs,
    marginHorizontal: space.sm,
    borderTopLeftRadius: radius.badge,
    borderTopRightRadius: radius.badge,
  },
  axis: { paddingTop: space.sm, borderTopWidth: 2, borderColor: colors.outline },
}));
