import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { makeStyles, radius } from './theme';

export function TickMark({ checked, round }: { checked: boolean; round?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon icon={Check} tone="onFill" size={18} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.pill },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
