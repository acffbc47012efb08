import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from './field-error';
import { Key, keyLooks } from './key';
import { pressedBySpaceToo } from './space-bar';
import { Stack } from './stack';
import { Text } from './text';
import { size, space } from './theme';

interface Props<Value> {
  /** Spoken only. */
  label: string;
  options: readonly { value: Value; label: string; hint?: string; mark: ReactNode }[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
  /** With four, the mark stands above the label. Large text halves the number. */
  columns: 2 | 4;
  error?: string;
}

/** One choice among a few, as keys that are all in view and large enough for a glove. */
export function ChoiceGrid<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, columns, error } = props;
  const screen = useWindowDimensions();
  const roomForText = screen.width / screen.fontScale;
  const width = `${(roomForText < 320 ? 200 : 100) / columns}%` as const;
  const isUpright = columns === 4;

  return (
    <Stack gap="sm">
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const chosen = option.value === value;
          const kind = chosen ? 'selected' : 'plain';
          return (
            <View key={option.value} style={[styles.cell, { width }]}>
              <Key
                kind={kind}
                role="radio"
                aria-label={option.label}
                aria-checked={chosen}
                accessibilityHint={option.hint}
                {...pressedBySpaceToo(() => onChange(option.value))}
                style={styles.key}
                faceStyle={[isUpright ? styles.upright : styles.level, chosen && styles.chosen]}
              >
                {option.mark}
                <View style={styles.words}>
                  <Text
                    variant="label"
                    tone={keyLooks[kind].ink}
                    centered={isUpright}
                    style={!isUpright && roomForText >= 360 && styles.largeLabel}
                  >
                    {option.label}
                  </Text>
                  {option.hint ? (
                    <Text variant="small" tone="inkMuted">
                      {option.hint}
                    </Text>
                  ) : null}
                </View>
              </Key>
            </View>
          );
        })}
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  key: { flexGrow: 1, minHeight: size.mainKey + space.sm },
  level: {
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  upright: { minHeight: 78, flexDirection: 'column', gap: space.xs, paddingVertical: space.xs },
  chosen: { borderWidth: 2 },
  words: { flexShrink: 1 },
  largeLabel: { fontSize: 15, lineHeight: 18 },
});
