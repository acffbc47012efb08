import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: ColorName;
  centered?: boolean;
}

/** As in the phones' own type scales, what is large already grows less, and so keeps words whole. */
const largeTypeScale = 1.6;

export function Text({ variant = 'body', tone = 'ink', centered, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? largeTypeScale : 2}
      style={[
        styles.text,
        styles[variant],
        centered && styles.centered,
        { color: colors[tone] },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
