import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button, type Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, tones, useTheme, type Tone } from './theme';

const icons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: Action;
}

export function Banner({ tone = 'accent', icon = icons[tone], title, message, action }: Props) {
  const { colors } = useTheme();
  const { ink, wash } = tones[tone];
  useAnnouncement(title, message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[wash], borderColor: colors[ink] }]}
    >
      <View style={styles.notice}>
        <Icon icon={icon} tone={ink} />
        <View style={styles.words}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text variant={title ? 'small' : 'body'}>{message}</Text> : null}
        </View>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

/** Draws nothing until something has gone wrong. */
export function ProblemBanner({ problem }: { problem: string | undefined }) {
  return problem ? <Banner tone="danger" message={problem} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.key,
    borderWidth: 1,
  },
  notice: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
