import { lightFormat } from 'date-fns/lightFormat';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../data/connection';
import { useActionsNeedingAttention, useUnsentActions } from '../data/queue';
import { useClient } from '../data/root';
import { Icon } from '../ui/icon';
import { LiveText } from '../ui/live-text';
import { Text } from '../ui/text';
import { size, space, tones, useTheme } from '../ui/theme';
import { useQueueToasts } from './use-queue-toasts';

/** Work that goes out at once should not make the screen jump. */
const quietForMs = 3000;

/** What the banner has to say, if anything. */
function useConnectionNews() {
  const isOffline = useIsOffline();
  const unsent = useUnsentActions();
  const attention = useActionsNeedingAttention().length;
  const oldestId = unsent[0]?.id;
  const [lingeringId, setLingeringId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setLingeringId(oldestId), quietForMs);
    return () => clearTimeout(timer);
  }, [oldestId]);

  const isLingering = oldestId !== undefined && lingeringId !== undefined;
  return isOffline || attention || isLingering
    ? { isOffline, attention, unsent: unsent.length }
    : undefined;
}

export function ConnectionBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { updatedAt } = useClient().feed;
  const news = useConnectionNews();
  useQueueToasts();
  if (!news) return null;

  const { isOffline, attention, unsent } = news;
  const { ink, wash } = tones[attention ? 'danger' : 'caution'];
  const offline = {
    icon: CloudOff,
    text: updatedAt
      ? t('queue.offline', { time: lightFormat(updatedAt, 'HH:mm') })
      : t('common.offline'),
  };
  const online = attention
    ? { icon: CircleAlert, text: t('queue.refused') }
    : { icon: CloudUpload, text: t('queue.sending') };
  const { icon, text } = isOffline ? offline : online;

  return (
    <View style={[styles.banner, { backgroundColor: colors[wash] }]}>
      <Icon icon={icon} tone={ink} size={18} />
      <LiveText role="status" variant="label" style={styles.words}>
        {text}
      </LiveText>
      {attention + unsent > 0 && (
        <Pressable
          role="button"
          onPress={() => router.navigate('/queue')}
          style={({ pressed }) => [styles.count, pressed && styles.pressed]}
        >
          <Text variant="label" tone={ink}>
            {attention
              ? t('queue.attentionCount', { count: attention })
              : t('queue.unsentCount', { count: unsent })}
          </Text>
          <Icon icon={ChevronRight} tone={ink} size={18} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg },
  words: { flex: 1, paddingVertical: space.sm },
  count: {
    minHeight: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  pressed: { opacity: 0.6 },
});
