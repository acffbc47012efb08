import { Stack } from 'expo-router';
import { useIsSignedIn } from '../../data/me';
import { usePorts } from '../../data/root';
import { UiProvider } from '../../ui/ui-provider';

export function RootLayout() {
  const isSignedIn = useIsSignedIn();
  const { Overlay } = usePorts();
  return (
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
  );
}
