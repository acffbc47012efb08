import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { tones, useTheme, type Tone } from './theme';

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
}

/** A person's initials. Their name always stands beside it. */
export function Avatar({ name, size = 40, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const { ink, wash } = tones[tone];
  const initials = name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('');
  const tile = { width: size, height: size, borderRadius: size / 4, backgroundColor: colors[wash] };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <Text variant={size > 48 ? 'title' : 'label'} tone={ink} maxFontSizeMultiplier={1}>
        {initials.toLocaleUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
