import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { size as sizes, useTheme, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  tone?: ColorName;
  /** For a colour that does not follow the theme, such as one from the status table. */
  color?: string;
  size?: number;
}

/** Decoration: the control or the text beside it carries the label. */
export function Icon({ icon: Glyph, tone = 'ink', color, size = sizes.icon }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} strokeWidth={2.25} />
    </View>
  );
}
