import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../ui/logo';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, radius, space, useIsDesk } from '../../ui/theme';
import { NightStreets } from './night-streets';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens before the sign-in. On a phone, the picture gives way to the keyboard. */
export function Gate({ title, message, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.gate, { paddingTop: top }]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.grow, isDesk && styles.sideBySide]}
      >
        <View style={styles.grow}>
          <NightStreets />
          <Inline gap="lg" style={styles.brand}>
            <Logo size={56} />
            <Stack gap="xs" grow>
              <Text variant="display" tone="onHousing">
                {t('common.appName')}
              </Text>
              <Text variant="small" tone="onHousingMuted">
                {t('auth.tagline')}
              </Text>
            </Stack>
          </Inline>
        </View>
        <View style={[styles.plate, isDesk ? styles.deskPlate : styles.phonePlate]}>
          <Stack style={[styles.form, { paddingBottom: bottom }]}>
            <Stack gap="xs">
              <Text role="heading" variant={isDesk ? 'display' : 'title'}>
                {title}
              </Text>
              <Text tone="inkMuted">{message}</Text>
            </Stack>
            {children}
          </Stack>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gate: { flex: 1, backgroundColor: colors.housing },
  grow: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  brand: { padding: space.xl, borderTopWidth: 1, borderColor: colors.housingRaised },
  plate: { justifyContent: 'center', padding: space.xl, backgroundColor: colors.ground },
  phonePlate: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  deskPlate: { width: 540 },
  form: { width: '100%', maxWidth: 400, alignSelf: 'center' },
}));
