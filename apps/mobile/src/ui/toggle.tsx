import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './icon';
import { OptionRow, type OptionText } from './option-row';
import { makeStyles, radius } from './theme';

interface Props extends OptionText {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ value, onChange, ...text }: Props) {
  const styles = useStyles();
  const slider = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]}>
        {value && <Icon icon={Check} tone="accent" size={16} />}
      </View>
    </View>
  );
  return (
    <OptionRow
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={slider}
      {...text}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 58,
    padding: 3,
    borderRadius: radius.key,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onFill },
}));
