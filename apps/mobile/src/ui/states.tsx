import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, type Action } from './button';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { makeStyles, space, tones, useTheme, type Tone } from './theme';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  tone?: Tone;
  /** Further keys. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'accent',
  children,
}: EmptyProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ink, wash } = tones[tone];
  const vents = [20, 36].map((height) => <View key={height} style={[styles.vent, { height }]} />);
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        <View style={styles.vents}>{vents}</View>
        <View style={styles.bezel}>
          <IconTile icon={icon} fill={colors[wash]} onFill={colors[ink]} size={72} />
        </View>
        <View style={[styles.vents, styles.mirrored]}>{vents}</View>
      </View>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Text tone="inkMuted" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        size="large"
        color={colors.accent}
      />
      {message ? (
        <Text tone="inkMuted" centered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon={CircleAlert}
      title={t('common.failed.title')}
      message={message ?? t('common.failed.message')}
      action={onRetry && { label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  picture: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  vents: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mirrored: { flexDirection: 'row-reverse' },
  vent: { width: 6, borderRadius: 3, backgroundColor: colors.line },
  bezel: {
    padding: space.sm,
    borderRadius: 26,
    borderWidth: 1,
    borderBottomWidth: 5,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  words: { width: '100%', maxWidth: 360, gap: space.sm },
}));
