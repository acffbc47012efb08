import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bottomSheetDefaults, Grip } from './sheet-parts';
import { space } from './theme';
import { useAndroidBack } from './use-android-back';

interface Props {
  open: boolean;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Rises over the bottom of its parent and leaves the rest, such as a map, in use. */
export function SummarySheet({ open, label, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  useAndroidBack(open, onClose);
  if (!open) return null;
  return (
    <BottomSheet
      {...bottomSheetDefaults}
      topInset={top}
      enablePanDownToClose
      onClose={onClose}
      handleComponent={Grip}
    >
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={label}
          style={[styles.content, { paddingBottom: space.xl + bottom }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
});
