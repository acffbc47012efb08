import type { Stats } from '@fleet/domain/stats';
import { vehicleStatuses } from '@fleet/domain/vehicle';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Inline, Stack } from '../../ui/stack';
import { statusLook } from '../../ui/status';
import { StatusMark } from '../../ui/status-badge';
import { Text } from '../../ui/text';
import { makeStyles, size, space } from '../../ui/theme';
import type { Links } from './use-links';
import { Bar, shareOf } from './shapes';

export function StatusChart({ stats, open }: { stats: Stats; open: Links }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const largest = Math.max(...Object.values(stats.byStatus));
  const seeAll = (
    <Button kind="quiet" label={t('stats.seeAll')} onPress={open.vehicles} style={styles.seeAll} />
  );

  return (
    <Panel flush title={t('stats.byStatus')} action={seeAll}>
      <View style={styles.rows}>
        {vehicleStatuses.map((status) => {
          const count = stats.byStatus[status];
          const label = t(statusLook[status].label);
          return (
            <Pressable
              key={status}
              role="button"
              aria-label={t('stats.figure', { label, value: format.number(count) })}
              onPress={() => open.vehicles({ statuses: [status] })}
              style={({ hovered, pressed }) => [
                styles.row,
                hovered && styles.hovered,
                pressed && styles.pressed,
              ]}
            >
              <StatusMark status={status} size={36} />
              <Stack grow gap="xs">
                <Inline justify="space-between">
                  <Text>{label}</Text>
                  <Text variant="strong" tone={count > 0 ? 'ink' : 'inkMuted'}>
                    {format.number(count)}
                  </Text>
                </Inline>
                <Bar share={shareOf(count, largest)} color={statusLook[status].fill} />
              </Stack>
              <Icon icon={ChevronRight} tone="outline" size={20} />
            </Pressable>
          );
        })}
      </View>
    </Panel>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  seeAll: { marginRight: -space.md },
  rows: { paddingBottom: space.sm },
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
    paddingRight: space.sm,
    paddingLeft: space.lg,
    outlineOffset: -3,
  },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.accentWash },
}));
