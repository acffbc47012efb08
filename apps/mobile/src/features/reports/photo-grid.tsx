import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { makeStyles, radius, space } from '../../ui/theme';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

interface Props {
  photoIds: string[];
  isUnsent: boolean;
  onRemove?: (photoId: string) => void;
  /** One more tile, after the photos. */
  children?: ReactNode;
}

/** Thumbnails that open the viewer. */
export function PhotoGrid({ children, ...photos }: Props) {
  const { photoIds, isUnsent } = photos;
  const { t } = useTranslation();
  const styles = useStyles();
  const [shownId, setShownId] = useState<string>();

  return (
    <View style={styles.grid}>
      {photoIds.map((id, index) => {
        const label = t('reports.photos.numbered', { number: index + 1, total: photoIds.length });
        return (
          <View key={id} style={styles.cell}>
            <Pressable
              role="button"
              aria-label={label}
              onPress={() => setShownId(id)}
              style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
            >
              <Photo thumbnail id={id} label={label} isUnsent={isUnsent} />
            </Pressable>
          </View>
        );
      })}
      {children && <View style={styles.cell}>{children}</View>}
      {shownId !== undefined && <PhotoViewer {...photos} shownId={shownId} onShow={setShownId} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 144, aspectRatio: 1, padding: space.xs },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
  pressed: { opacity: 0.7 },
}));
