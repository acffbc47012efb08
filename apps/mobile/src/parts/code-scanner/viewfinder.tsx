import { useFocusEffect, useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePorts } from '../../data/root';
import { IconButton } from '../../ui/icon-button';
import { LiveText } from '../../ui/live-text';
import { Inline } from '../../ui/stack';
import { EmptyState } from '../../ui/states';
import { makeStyles, radius, space } from '../../ui/theme';
import { Reticle } from './reticle';
import { Sightings } from './sightings';

interface Props {
  /** Once for each time that a code comes into view. */
  onScan: (text: string) => void;
  caption: string;
  /** The key that leads on without the camera. */
  typeKey: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Viewfinder({ onScan, caption, typeKey, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Scanner } = usePorts();
  const [torch, setTorch] = useState(false);
  const [isBroken, setIsBroken] = useState(false);
  const [sightings] = useState(() => new Sightings());
  useFocusEffect(useCallback(() => sightings.resume(Date.now()), [sightings]));
  // A covered screen stays mounted. It must let go of the camera, which a report may need.
  const isFocused = useIsFocused();

  if (isBroken) {
    return (
      <EmptyState
        tone="danger"
        icon={CameraOff}
        title={t('scan.camera.broken')}
        message={t('scan.camera.brokenHint')}
        action={{ label: t('common.retry'), icon: RefreshCw, onPress: () => setIsBroken(false) }}
      >
        {typeKey}
      </EmptyState>
    );
  }

  function see(text: string) {
    if (sightings.isNew(text, Date.now())) onScan(text);
  }

  return (
    <View style={[styles.finder, style]}>
      {isFocused && <Scanner torch={torch} onCode={see} onError={() => setIsBroken(true)} />}
      <View style={styles.caption}>
        <LiveText role="status" variant="strong" tone="onHousing" centered>
          {caption}
        </LiveText>
      </View>
      <View style={styles.aim}>
        <Reticle />
      </View>
      <Inline justify="space-between">
        {typeKey}
        <IconButton
          kind={torch ? 'selected' : 'plain'}
          label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
          icon={torch ? FlashlightOff : Flashlight}
          onPress={() => setTorch(!torch)}
        />
      </Inline>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  finder: {
    minHeight: 240,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.key,
    backgroundColor: colors.housingRaised,
  },
  caption: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.housing,
  },
  aim: { flexGrow: 1, pointerEvents: 'none' },
}));
