import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'lg', align, justify, grow, style, ...rest }: Props) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" style={[layout, style]} {...rest} />;
}
