import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { ErrorState } from '../../ui/states';
import { makeStyles } from '../../ui/theme';

/** Takes the place of a screen that throws. Unsent work lives outside it, and goes on being sent. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState onRetry={() => void retry()} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
}));
