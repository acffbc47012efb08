import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/icon-button';
import { LiveText } from '../../ui/live-text';
import { Overlay, type OverlayProps } from '../../ui/sheet-parts';
import { Inline, Stack } from '../../ui/stack';
import { makeStyles, space } from '../../ui/theme';

/** The whole screen for a picture, with its keys under the thumb. */
export function DarkRoom({ title, onClose, keys, children }: OverlayProps & { keys: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose}>
      <SafeAreaView style={styles.room}>
        <Inline justify="space-between" style={styles.bar}>
          <LiveText role="heading" variant="title" tone="onHousing">
            {title}
          </LiveText>
          <IconButton kind="housing" label={t('common.close')} icon={X} onPress={onClose} />
        </Inline>
        <View style={styles.stage}>{children}</View>
        <Stack gap="sm" style={styles.keys}>
          {keys}
        </Stack>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, backgroundColor: colors.housing },
  bar: { minHeight: 64, paddingLeft: space.lg, paddingRight: space.xs },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  keys: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: space.lg },
}));
