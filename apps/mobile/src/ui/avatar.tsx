import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { tones, useTheme, type Tone } from './theme';

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
  /** In place of a tone. */
  look?: { fill: string; onFill: string };
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toLocaleUpperCase();

/** A person's initials. Their name always stands beside it. */
export function Avatar({ name, size = 40, tone = 'accent', look }: Props) {
  const { colors } = useTheme();
  const { ink, wash } = tones[tone];
  const { fill, onFill } = look ?? { fill: colors[wash], onFill: colors[ink] };
  const tile = { width: size, height: size, borderRadius: size / 4, backgroundColor: fill };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Text
        variant={size > 48 ? 'title' : 'label'}
        style={{ color: onFill }}
        maxFontSizeMultiplier={1}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
