import { Link, usePathname, useSegments } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../data/me';
import { Icon } from '../../ui/icon';
import { Logo } from '../../ui/logo';
import { Text } from '../../ui/text';
import { makeStyles, radius, size, space } from '../../ui/theme';
import { mainSections, sectionGroupsFor, type Section } from './sections';

export const Sidebar = memo(function Sidebar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const groups = sectionGroupsFor(useMe().role);
  const listed = groups.filter(({ name }) => name !== 'personal');
  const personal = groups.find(({ name }) => name === 'personal')?.sections ?? [];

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
      <TileRow sections={mainSections} />
      <ScrollView>
        {listed.map(({ name, sections }) => (
          <View key={name} style={styles.group}>
            {sections.map((section) => (
              <SidebarLink key={section.href} {...section} />
            ))}
          </View>
        ))}
      </ScrollView>
      <TileRow sections={personal} />
    </View>
  );
});

/** Side by side, as on a phone. They and their counts stay in view however long the list is. */
function TileRow({ sections }: { sections: readonly Section[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, styles.tiles]}>
      {sections.map((section) => (
        <View key={section.href} style={styles.tileSlot}>
          <SidebarLink {...section} isTile />
        </View>
      ))}
    </View>
  );
}

type LinkProps = Section & { isTile?: boolean };

function SidebarLink(props: LinkProps) {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const isCurrent = pathname === props.href || pathname.startsWith(`${props.href}/`);
  return <PlacedLink {...props} isCurrent={isCurrent} isOverTabs={!segments.includes('(tabs)')} />;
}

/** Every tap on the map changes the address, and few of those changes concern a link. */
const PlacedLink = memo(function PlacedLink({
  isOverTabs,
  ...face
}: LinkProps & { isCurrent: boolean; isOverTabs: boolean }) {
  const { href, isCurrent } = face;
  const styles = useStyles();
  // A section takes the place of the one before it, but the tabs stay underneath with their map.
  return (
    <Link href={href} dismissTo={isOverTabs} asChild>
      <Pressable aria-current={isCurrent ? 'page' : undefined}>
        {({ hovered, pressed }) => (
          <View
            style={[
              styles.link,
              face.isTile && styles.tile,
              (isCurrent || hovered || pressed) && styles.current,
            ]}
          >
            <LinkFace {...face} />
          </View>
        )}
      </Pressable>
    </Link>
  );
});

const LinkFace = memo(function LinkFace({
  label,
  icon,
  Count,
  isTile,
  isCurrent,
}: LinkProps & { isCurrent: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isCurrent ? 'onHousing' : 'onHousingMuted';
  return (
    <>
      <Icon icon={icon} tone={tone} />
      <Text
        variant={isTile ? 'label' : 'strong'}
        tone={tone}
        centered={isTile}
        style={!isTile && styles.label}
      >
        {t(label)}
      </Text>
      {Count && (
        <View style={isTile && styles.tileCount}>
          <Count />
        </View>
      )}
    </>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { width: 264, borderRightWidth: 1, borderColor: colors.housingRaised },
  brand: {
    minHeight: 63,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  group: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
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
  tiles: { flexDirection: 'row' },
  tileSlot: { flexGrow: 1, flexShrink: 1, minWidth: size.target },
  tile: { flexDirection: 'column', gap: 3, paddingHorizontal: space.xs, paddingVertical: space.sm },
  tileCount: { position: 'absolute', top: 0, left: '55%' },
  current: { backgroundColor: colors.housingRaised },
  label: { flex: 1, fontSize: 16 },
}));
