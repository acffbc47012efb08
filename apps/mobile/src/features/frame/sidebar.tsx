import { Link, usePathname, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../data/me';
import { Icon } from '../../ui/icon';
import { Logo } from '../../ui/logo';
import { Text } from '../../ui/text';
import { makeStyles, radius, size, space } from '../../ui/theme';
import { mainSections, sectionGroupsFor, type Section } from './sections';

export function Sidebar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const groups = [{ name: 'main', sections: mainSections }, ...sectionGroupsFor(useMe().role)];

  return (
    <View
      role="navigation"
      aria-label={t('common.navigation')}
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.brand}>
        <Logo size={36} />
        <Text variant="title" tone="onHousing">
          {t('common.appName')}
        </Text>
      </View>
      <ScrollView>
        {groups.map(({ name, sections }) => (
          <View key={name} style={styles.group}>
            {sections.map((section) => (
              <SidebarLink key={section.href} {...section} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function SidebarLink({ href, label, icon, Count }: Section) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const isCurrent = pathname === href || pathname.startsWith(`${href}/`);
  const tone = isCurrent ? 'onHousing' : 'onHousingMuted';

  // A section takes the place of the one before it, but the tabs stay underneath with their map.
  return (
    <Link href={href} dismissTo={!segments.includes('(tabs)')} asChild>
      <Pressable aria-current={isCurrent ? 'page' : undefined}>
        {({ hovered, pressed }) => (
          <View style={[styles.link, (isCurrent || hovered || pressed) && styles.current]}>
            <Icon icon={icon} tone={tone} />
            <Text variant="strong" tone={tone} style={styles.label}>
              {t(label)}
            </Text>
            {Count && <Count />}
          </View>
        )}
      </Pressable>
    </Link>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { width: 240, borderRightWidth: 1, borderColor: colors.housingRaised },
  brand: {
    minHeight: 63,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  group: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.housingRaised,
  },
  link: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.key,
  },
  current: { backgroundColor: colors.housingRaised },
  label: { flex: 1, fontSize: 16 },
}));
