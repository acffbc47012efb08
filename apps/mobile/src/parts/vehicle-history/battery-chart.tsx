import { lowBelowPct } from '@fleet/domain/battery';
import type { BatteryReading } from '@fleet/domain/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useFormat } from '../../i18n/format';
import { Panel } from '../../ui/panel';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { typography, useTheme } from '../../ui/theme';
import type { History } from './use-history';

interface Props {
  readings: BatteryReading[];
  span: History['span'];
  moment: string | undefined;
  onChoose: (moment: string) => void;
}

const height = 132;
/** Puts the outer rules level with the middle of their labels. */
const inset = typography.label.lineHeight / 2;
const levels = [100, 50, 0];
const timeShares = [0, 0.25, 0.5, 0.75, 1];

const yOf = (percent: number) => inset + (1 - percent / 100) * (height - 2 * inset);
const shareOf = (ts: string, { startMs, endMs }: Props['span']) =>
  (Date.parse(ts) - startMs) / (endMs - startMs);

/** The battery level through the day. Touching it chooses that moment. */
export function BatteryChart({ readings, span, moment, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const curve = useMemo(
    () => readings.map((each) => `${shareOf(each.ts, span) * width} ${yOf(each.batteryPct)}`),
    [readings, span, width],
  ).join(' L ');

  const [first] = readings;
  const last = readings.at(-1);
  if (!first || !last) return null;

  const xOf = (ts: string) => shareOf(ts, span) * width;
  const timeAt = (share: number) => span.startMs + share * (span.endMs - span.startMs);
  const rule = (percent: number) => ({ x1: 0, x2: width, y1: yOf(percent), y2: yOf(percent) });

  function choose({ nativeEvent: { locationX } }: GestureResponderEvent) {
    const share = Math.min(Math.max(locationX / width, 0), 1);
    onChoose(new Date(timeAt(share)).toISOString());
  }

  return (
    <Panel title={t('common.battery')}>
      <Inline
        accessible
        role="img"
        aria-label={t('history.batteryChart', {
          first: format.percent(first.batteryPct),
          last: format.percent(last.batteryPct),
          lowest: format.percent(readings.reduce((min, r) => Math.min(min, r.batteryPct), 100)),
        })}
        align="flex-start"
      >
        <Stack align="flex-end" justify="space-between" style={styles.plot}>
          {levels.map((percent) => (
            <AxisLabel key={percent} text={format.percent(percent)} />
          ))}
        </Stack>
        <Stack grow gap="xs">
          <View
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={choose}
            onResponderMove={choose}
          >
            <Svg width={width} height={height} style={styles.untouchable}>
              <Path
                d={`M ${xOf(first.ts)} ${yOf(0)} L ${curve} V ${yOf(0)} Z`}
                fill={colors.accentWash}
              />
              {levels.map((percent) => (
                <Line key={percent} {...rule(percent)} stroke={colors.line} />
              ))}
              <Line {...rule(lowBelowPct)} stroke={colors.caution} strokeDasharray="4 4" />
              <Path
                d={`M ${curve} h 0`}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              {moment !== undefined && (
                <Path d={`M ${xOf(moment)} 0 V ${height}`} stroke={colors.ink} strokeWidth={2} />
              )}
            </Svg>
          </View>
          <Inline justify="space-between">
            {timeShares.map((share) => (
              <AxisLabel key={share} text={format.time(timeAt(share))} />
            ))}
          </Inline>
        </Stack>
      </Inline>
    </Panel>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="label" tone="inkMuted" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ plot: { height }, untouchable: { pointerEvents: 'none' } });
