import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, useTheme, type ColorName } from './theme';

interface KeyLook {
  ink: ColorName;
  face: ColorName;
  /** A key with no edge lies flat, and shows its face only under a finger or a mouse. */
  edge?: ColorName;
  outlined?: boolean;
}

export type KeyKind = 'trigger' | 'waiting' | 'plain' | 'selected' | 'danger' | 'quiet' | 'housing';

export const keyLooks: Record<KeyKind, KeyLook> = {
  trigger: { ink: 'onTrigger', face: 'trigger', edge: 'triggerEdge' },
  /** A main key that cannot be pressed yet. Its label often says why, so it does not fade. */
  waiting: { ink: 'inkMuted', face: 'sunken', edge: 'line', outlined: true },
  plain: { ink: 'ink', face: 'surface', edge: 'line', outlined: true },
  selected: { ink: 'accent', face: 'accentWash', edge: 'accent', outlined: true },
  danger: { ink: 'onFill', face: 'danger', edge: 'dangerEdge' },
  quiet: { ink: 'accent', face: 'accentWash' },
  housing: { ink: 'onHousing', face: 'housingRaised' },
};

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  'aria-label': string;
  kind: KeyKind;
  /** How far the face stands above its edge. */
  travel?: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What buttons and chips are made of: a face that sinks onto its edge when pressed. */
export function Key({ kind, travel = 4, style, faceStyle, children, ...rest }: Props) {
  const { colors } = useTheme();
  const { face, edge, outlined } = keyLooks[kind];
  const depth = edge ? travel : 0;

  return (
    <Pressable
      role="button"
      style={[
        styles.key,
        { paddingBottom: depth },
        rest.disabled && !rest['aria-busy'] && kind !== 'waiting' && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {({ hovered, pressed }) => (
        <>
          {edge && <View style={[styles.edge, { top: depth, backgroundColor: colors[edge] }]} />}
          <View
            style={[
              styles.face,
              (edge ?? (hovered || pressed)) && { backgroundColor: colors[face] },
              hovered && kind === 'plain' && { backgroundColor: colors.hover },
              edge && outlined && { borderWidth: 1, borderColor: colors[edge] },
              pressed && { transform: [{ translateY: depth }] },
              faceStyle,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { borderRadius: radius.key },
  disabled: { opacity: 0.45 },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: radius.key },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
  },
});
