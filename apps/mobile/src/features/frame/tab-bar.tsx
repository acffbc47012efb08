import { useRouter } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnreadCount } from '../../parts/work/counts';
import { Icon } from '../../ui/icon';
import { Key } from '../../ui/key';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';
import { mainSections, type Section } from './sections';

const more: Section = {
  href: '/more',
  label: 'common.section.more',
  icon: Menu,
  Count: UnreadCount,
};

/** Five labels share one line, so they grow less than other text. */
const labelScale = 1.3;

export const TabBar = memo(function TabBar({ current = 'index' }: { current: string | undefined }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const currentHref = current === 'index' ? '/' : `/${current}`;

  return (
    <View
      role="tablist"
      aria-label={t('common.navigation')}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.sm) }]}
    >
      {[...mainSections, more].map((section) => {
        const Look = section.href === '/scan' ? RaisedTab : FlatTab;
        return (
          <Look
            key={section.href}
            section={section}
            selected={section.href === currentHref}
            onPress={() => router.navigate(section.href)}
          />
        );
      })}
    </View>
  );
});

interface TabProps {
  section: Section;
  selected: boolean;
  onPress: () => void;
}

function FlatTab({ section: { label, icon, Count }, selected, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'onHousing' : 'onHousingMuted';
  return (
    <Pressable
      role="tab"
      aria-label={t(label)}
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.flat, (selected || pressed) && styles.selected]}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={labelScale}>
        {t(label)}
      </Text>
      <View style={styles.count}>{Count && <Count />}</View>
    </Pressable>
  );
}

function RaisedTab({ section: { label, icon }, selected, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.socket}>
      <Key
        kind="trigger"
        role="tab"
        aria-label={t(label)}
        aria-selected={selected}
        onPress={onPress}
        style={styles.raised}
        faceStyle={styles.raisedFace}
      >
        <Icon icon={icon} tone="onTrigger" size={28} />
        <Text variant="label" tone="onTrigger" numberOfLines={1} maxFontSizeMultiplier={labelScale}>
          {t(label)}
        </Text>
      </Key>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
    backgroundColor: colors.housing,
  },
  flat: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.key,
  },
  selected: { backgroundColor: colors.housingRaised },
  count: { position: 'absolute', top: -6, left: '50%' },
  socket: {
    width: 86,
    marginTop: -20,
    padding: 6,
    paddingBottom: 0,
    borderRadius: radius.key + 6,
    backgroundColor: colors.housing,
  },
  raised: { flex: 1 },
  raisedFace: { flexDirection: 'column', gap: 3 },
}));
