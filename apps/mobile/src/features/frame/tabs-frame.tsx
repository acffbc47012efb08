import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useIsDesk } from '../../ui/theme';
import { TabBar } from './tab-bar';

export function TabsFrame() {
  const isDesk = useIsDesk();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      // Above the tab bar, a screen is already clear of the home bar.
      screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      tabBar={({ state }) => !isDesk && <TabBar current={state.routes[state.index]?.name} />}
    />
  );
}
