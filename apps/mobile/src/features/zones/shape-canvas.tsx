import { boundsOf, hasPosition } from '@fleet/domain/geo';
import type { Zone } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../data/root';
import { useMyPosition } from '../../data/use-my-position';
import { refusalText } from '../../i18n/refusal-text';
import { wholeWorld } from '../../map/camera';
import { ZoneLayer } from '../../map/layers/zone-layer';
import { MapView, type MapHandle } from '../../map/map-view';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { floating, space, useHasLargeText, useTheme } from '../../ui/theme';
import { DraftLayer } from './draft-layer';
import type { ShapeEditor } from './use-shape-editor';

const districtZoom = 13;

interface Props {
  editor: ShapeEditor;
  zone: Zone | undefined;
  otherZones: Zone[];
}

export function ShapeCanvas({ editor, zone, otherZones }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fleet } = useClient();
  const { position } = useMyPosition();
  const underHint = { top: useHasLargeText() ? 160 : 80 };
  const map = useRef<MapHandle>(null);
  const [bounds] = useState(
    () => zoneBounds(zone ? [zone] : otherZones) ?? boundsOf(fleet.all().filter(hasPosition)),
  );

  // In an empty install, where the person stands is the only clue to which city it is.
  const followsMe = !bounds && !editor.isEdited;
  useEffect(() => {
    if (followsMe && position) map.current?.suggest({ center: position, zoom: districtZoom });
  }, [followsMe, position]);
  const aroundMe = position && { center: position, zoom: districtZoom };

  function tapCentre() {
    if (map.current) editor.tap(map.current.viewport().center);
  }

  return (
    <View style={styles.canvas}>
      <MapView
        ref={map}
        label={t('zones.editor.map')}
        initialView={bounds ? { bounds } : (aroundMe ?? wholeWorld)}
        padding={underHint}
        onPress={editor.tap}
        onViewportChange={editor.setViewport}
      >
        <ZoneLayer zones={otherZones} color={colors.inkMuted} />
        <DraftLayer editor={editor} />
      </MapView>
      <View style={[StyleSheet.absoluteFill, styles.cross]}>
        <Icon icon={Plus} />
      </View>
      <View style={styles.hint}>
        {editor.crossing && !editor.picked ? (
          <Banner tone="danger" message={refusalText({ code: 'zoneCrossesItself' })} />
        ) : (
          <Banner message={t(`zones.editor.hint.${editor.nextStep}`)} />
        )}
      </View>
      <View style={styles.tools}>
        {aroundMe && (
          <IconButton
            icon={LocateFixed}
            label={t('map.myPosition')}
            onPress={() => map.current?.show(aroundMe)}
            style={floating}
          />
        )}
        {/* With the arrow keys, this edits a shape without a pointer. */}
        <IconButton
          icon={CirclePlus}
          label={t('zones.editor.tapCentre')}
          onPress={tapCentre}
          style={floating}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  cross: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: {
    position: 'absolute',
    width: '100%',
    maxWidth: 600,
    padding: space.md,
    pointerEvents: 'none',
  },
  tools: { position: 'absolute', right: space.md, bottom: space.xxl + space.md, gap: space.sm },
});
