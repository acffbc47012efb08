import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Icon } from '../../ui/icon';
import { Key } from '../../ui/key';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, useIsDesk, useTheme } from '../../ui/theme';
import { Bar, Ring, shareOf } from './shapes';

interface Props {
  label: string;
  count: number;
  onPress: () => void;
  /** Its small chart. */
  children: ReactNode;
}

export function FigureKey({ label, count, onPress, children }: Props) {
  const { t } = useTranslation();
  const value = useFormat().number(count);
  const { fontScale } = useWindowDimensions();
  const width = {
    flexGrow: 1,
    flexBasis: useIsDesk() ? '20%' : '40%',
    minWidth: 136 * fontScale,
  } as const;

  return (
    <Key
      kind="plain"
      aria-label={t('stats.figure', { label, value })}
      onPress={onPress}
      style={width}
      faceStyle={styles.face}
    >
      <Stack gap="xs">
        <Text variant="label" tone="inkMuted">
          {label}
        </Text>
        <Inline justify="space-between">
          <Text variant="display">{value}</Text>
          <Icon icon={ChevronRight} tone="outline" size={20} />
        </Inline>
      </Stack>
      {children}
    </Key>
  );
}

export function Share({ part, whole, caption }: { part: number; whole: number; caption: string }) {
  const { colors } = useTheme();
  const format = useFormat();
  const share = shareOf(part, whole);
  return (
    <Inline wrap gap="md">
      <Ring share={share} color={colors.accent} size={useIsDesk() ? 88 : 48} />
      <View style={styles.share}>
        <Text variant="strong">{format.percent(share * 100)}</Text>
        <Text variant="small" tone="inkMuted">
          {caption}
        </Text>
      </View>
    </Inline>
  );
}

/** Laid out in three columns, so that the bars start and end in line whatever the words. */
export function Breakdown({ parts }: { parts: { label: string; count: number; color: string }[] }) {
  const format = useFormat();
  const largest = Math.max(...parts.map(({ count }) => count));
  return (
    <Inline align="stretch">
      <Stack gap="xs">
        {parts.map(({ label }) => (
          <Text key={label} variant="small" tone="inkMuted">
            {label}
          </Text>
        ))}
      </Stack>
      <Stack grow gap="xs" justify="space-around">
        {parts.map(({ label, count, color }) => (
          <Bar key={label} share={shareOf(count, largest)} color={color} />
        ))}
      </Stack>
      <Stack gap="xs" align="flex-end">
        {parts.map(({ label, count }) => (
          <Text key={label} variant="small">
            {format.number(count)}
          </Text>
        ))}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    gap: space.md,
    padding: space.lg,
  },
  share: { flexGrow: 1, flexBasis: 60 },
});
