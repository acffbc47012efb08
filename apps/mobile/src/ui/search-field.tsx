import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type InputProps } from './text-input';
import { makeStyles, radius, size, space, typography, useTheme } from './theme';

interface Props extends Omit<InputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...input }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.inkMuted}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      <View style={styles.lens}>
        <Icon icon={Search} tone="inkMuted" />
      </View>
      {input.value !== '' && (
        <IconButton
          kind="quiet"
          label={t('common.clear')}
          icon={X}
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { justifyContent: 'center', borderRadius: radius.key },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.target + space.xs,
    paddingHorizontal: size.target - space.xs,
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    color: colors.ink,
    outlineOffset: -1,
  },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
