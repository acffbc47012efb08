import { maxPhotosPerReport } from '@fleet/domain/report';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Key } from '../../ui/key';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PhotoGrid } from './photo-grid';
import { PhotoTaker } from './photo-taker';
import { useDraftPhotos } from './use-draft-photos';

interface Props {
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

/** Photos come from the camera alone, so each shows the vehicle as it is now. */
export function PhotoField({ photoIds, onChange }: Props) {
  const { t } = useTranslation();
  const keep = useDraftPhotos();
  const [isTaking, setIsTaking] = useState(false);

  async function add(shotUri: string) {
    const all = [...photoIds, await keep(shotUri)];
    onChange(all);
    if (all.length === maxPhotosPerReport) setIsTaking(false);
  }

  return (
    <>
      <PhotoGrid
        isUnsent
        photoIds={photoIds}
        onRemove={(photoId) => onChange(photoIds.filter((other) => other !== photoId))}
      >
        {photoIds.length < maxPhotosPerReport && (
          <Key
            kind="plain"
            aria-label={t('reports.photos.add')}
            onPress={() => {
              Keyboard.dismiss();
              setIsTaking(true);
            }}
            style={styles.key}
            faceStyle={styles.face}
          >
            <Icon icon={Camera} tone="accent" size={30} />
            <Text variant="label" centered>
              {t('reports.photos.add')}
            </Text>
          </Key>
        )}
      </PhotoGrid>
      {isTaking && (
        <PhotoTaker taken={photoIds.length} onShot={add} onClose={() => setIsTaking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1 },
  face: { flexDirection: 'column', gap: space.xs },
});
