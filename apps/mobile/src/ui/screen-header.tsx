import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from './browser-page';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { Text } from './text';
import { makeStyles, space } from './theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened by its address. A tab has no Back. */
  back?: Href | false;
  /** Keys of the `housing` kind. */
  actions?: ReactNode;
}

export function ScreenHeader(props: HeaderProps & { column: StyleProp<ViewStyle> }) {
  const { title, subtitle, back = '/', actions, column } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  usePageTitle(title);

  return (
    <View style={[styles.housing, { paddingTop: top }]}>
      <View style={[column, styles.bar]}>
        {back !== false && (
          <IconButton
            kind="housing"
            label={t('common.back')}
            icon={ArrowLeft}
            onPress={() => goBack(back)}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="title" tone="onHousing" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="onHousingMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  housing: { backgroundColor: colors.housing },
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  back: { marginLeft: -space.md },
  titles: { flex: 1 },
}));
