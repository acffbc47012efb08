import { Stack } from 'expo-router';
import { memo } from 'react';
import { useIsSignedIn } from '../../data/me';
import { usePorts } from '../../data/root';
import { useLanguageChoice } from '../../data/use-language-choice';
import { I18nProvider } from '../../i18n/i18n-provider';
import { UiProvider } from '../../ui/ui-provider';

export const RootLayout = memo(function RootLayout() {
  const isSignedIn = useIsSignedIn();
  const { Overlay } = usePorts();
  const { choice } = useLanguageChoice();
  return (
    <I18nProvider choice={choice}>
      <UiProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="enrol" />
          </Stack.Protected>
        </Stack>
        {Overlay && <Overlay />}
      </UiProvider>
    </I18nProvider>
  );
});
