import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/stack';
import { DarkRoom } from './dark-room';
import { Photo } from './photo';

interface Props {
  photoIds: string[];
  isUnsent: boolean;
  shownId: string;
  /** With no photo, it closes. */
  onShow: (photoId: string | undefined) => void;
  onRemove?: (photoId: string) => void;
}

/** Pinch or tap twice to zoom. Swipe, or use the keys, for another photo. */
export function PhotoViewer({ photoIds, isUnsent, shownId, onShow, onRemove }: Props) {
  const { t } = useTranslation();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const index = photoIds.indexOf(shownId);
  const title = t('reports.photos.numbered', { number: index + 1, total: photoIds.length });
  const turn = (by: 1 | -1) => onShow(photoIds.at((index + by) % photoIds.length));

  const keys = (
    <>
      {photoIds.length > 1 && (
        <Inline>
          <Button
            grow
            label={t('reports.photos.previous')}
            icon={ChevronLeft}
            onPress={() => turn(-1)}
          />
          <Button
            grow
            label={t('reports.photos.next')}
            icon={ChevronRight}
            onPress={() => turn(1)}
          />
        </Inline>
      )}
      {onRemove && (
        <Button
          kind="danger"
          label={t('reports.photos.remove')}
          icon={Trash}
          onPress={() => {
            onShow(undefined);
            onRemove(shownId);
          }}
        />
      )}
    </>
  );

  return (
    <DarkRoom title={title} onClose={() => onShow(undefined)} keys={keys}>
      <Stack grow onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        <ResumableZoom
          key={shownId}
          maxScale={4}
          onSwipe={(direction) => {
            if (direction === 'left') turn(1);
            if (direction === 'right') turn(-1);
          }}
        >
          <View style={{ width: stage.width, height: stage.height, pointerEvents: 'box-only' }}>
            <Photo id={shownId} label={title} isUnsent={isUnsent} />
          </View>
        </ResumableZoom>
      </Stack>
    </DarkRoom>
  );
}
