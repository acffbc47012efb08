import { useQuery } from '@tanstack/react-query';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../data/connection';
import { useTRPC } from '../data/root';
import { useFormat } from '../i18n/format';
import { Icon } from '../ui/icon';
import { LiveText } from '../ui/live-text';
import { Inline } from '../ui/stack';
import { makeStyles, space } from '../ui/theme';

/** Says that the whole fleet has gone silent. Offline, the phone cannot know whether it still is. */
export function OutageBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const since = useQuery(useTRPC().rules.outage.queryOptions()).data?.since;
  if (useIsOffline() || !since) return null;

  return (
    <Inline style={styles.banner}>
      <Icon icon={RadioTower} tone="danger" size={18} />
      <LiveText variant="label" style={styles.words}>
        {t('rules.outage', { time: format.dateTime(since) })}
      </LiveText>
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.dangerWash,
  },
  words: { flex: 1 },
}));
