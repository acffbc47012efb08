import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../data/connection';
import { useClient } from '../../data/root';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';

interface Props {
  id: string;
  label: string;
  /** It is on this device, and not yet on the server. */
  isUnsent: boolean;
  /** Cropped to fill its frame, and light on a weak signal. */
  thumbnail?: boolean;
}

/** Fills its parent. One that did not load tries again when the connection returns. */
export function Photo(props: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const source = usePhotoSource(props);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState<{ isOffline: boolean }>();
  if (failure && failure.isOffline !== isOffline) setFailure(undefined);

  if (source === null || failure) {
    return (
      <View role="img" aria-label={t('reports.photos.notLoaded')} style={styles.frame}>
        <Icon icon={ImageOff} tone="outline" />
        {!props.thumbnail && <Text tone="onHousingMuted">{t('reports.photos.notLoaded')}</Text>}
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {!isLoaded && <ActivityIndicator aria-hidden color={colors.outline} />}
      <Image
        source={source}
        accessibilityLabel={props.label}
        contentFit={props.thumbnail ? 'cover' : 'contain'}
        // A disk cache would keep the fleet's photos after sign-out.
        cachePolicy="memory"
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailure({ isOffline })}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Null if the device has lost the file. */
function usePhotoSource({ id, isUnsent, thumbnail }: Props) {
  const { ports, session } = useClient();
  const { data: kept } = useQuery({
    queryKey: ['keptPhoto', id],
    queryFn: async () => (await ports.photoFiles.uri(session.me.id, id)) ?? null,
    enabled: isUnsent,
    networkMode: 'always',
    gcTime: 0,
    meta: { passing: true },
  });
  const uri = `${ports.network.serverUrl}/photos/${id}${thumbnail ? '/thumbnail' : ''}`;
  // In a browser, each new object would fetch the photo again.
  const served = useMemo(
    () => ({ uri, headers: { authorization: `Bearer ${session.token}` } }),
    [uri, session.token],
  );
  return isUnsent ? kept : served;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
