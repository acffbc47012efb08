import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Overlay, SheetTitle, type OverlayProps } from './sheet-parts';
import { makeStyles, radius, space } from './theme';

export function Dialog({
  title,
  onClose,
  onBack,
  footer,
  children,
}: OverlayProps & { footer?: ReactNode }) {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose} onBack={onBack}>
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View style={styles.dialog}>
          <SheetTitle title={title} onBack={onBack} onClose={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '92%',
    maxWidth: 500,
    maxHeight: '90%',
    padding: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
