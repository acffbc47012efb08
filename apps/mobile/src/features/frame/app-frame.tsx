import { Stack } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../../parts/connection-banner';
import { DutySharing } from '../../parts/duty-sharing';
import { OutageBanner } from '../../parts/outage-banner';
import { WorkWatcher } from '../../parts/work/work-watcher';
import { makeStyles, useIsDesk } from '../../ui/theme';
import { Sidebar } from './sidebar';

/** Surrounds every screen behind the sign-in. */
export const AppFrame = memo(function AppFrame() {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { top } = useSafeAreaInsets();
  const [hasBanner, setHasBanner] = useState(false);

  return (
    <View style={styles.frame}>
      <DutySharing />
      <WorkWatcher />
      {isDesk && <Sidebar />}
      <View role="main" style={[styles.main, hasBanner && { paddingTop: top }]}>
        <View onLayout={({ nativeEvent }) => setHasBanner(nativeEvent.layout.height > 0)}>
          <ConnectionBanner />
          <OutageBanner />
        </View>
        {/* Under a banner, the screens are already clear of the status bar. */}
        <SafeAreaProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
        </SafeAreaProvider>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.housing },
  main: { flex: 1 },
}));
