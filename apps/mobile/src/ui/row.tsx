import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { makeStyles, radius, space, useHasLargeText, useTheme } from './theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Badges and figures, which are pressed with the row. */
  trailing?: ReactNode;
  /** Keys of their own, beside the row: one control may not hold another. */
  action?: ReactNode;
  onPress?: () => void;
  /** For a row that unfolds in place, rather than leading on. */
  isExpanded?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

function chevronFor(isExpanded: boolean | undefined) {
  if (isExpanded === undefined) return ChevronRight;
  return isExpanded ? ChevronUp : ChevronDown;
}

export function Row(props: RowProps) {
  const { title, subtitle, icon, leading, trailing, action, onPress, children } = props;
  const { isExpanded } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const content = (
    <>
      {leading ??
        (icon && <IconTile icon={icon} fill={colors.accentWash} onFill={colors.accent} />)}
      <View style={styles.lines}>
        <View style={[styles.words, isStacked && styles.wholeLine]}>
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="small" tone="inkMuted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing && <View style={styles.beside}>{trailing}</View>}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => onPress()}
          style={({ hovered, pressed }) => [
            styles.content,
            Boolean(action) && styles.besideAction,
            hovered && styles.hovered,
            pressed && styles.pressed,
          ]}
        >
          {content}
          {!action && <Icon icon={chevronFor(isExpanded)} tone="outline" size={20} />}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && (
        <View style={[styles.beside, styles.action, isStacked && styles.below]}>{action}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The rule hangs above the row, so a panel clips the first one and shows those between rows.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  besideAction: {
    marginRight: space.xs,
    paddingRight: space.sm,
    borderTopRightRadius: radius.key,
    borderBottomRightRadius: radius.key,
  },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.sunken },
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  // Badges that would leave the words less room than this go under them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, gap: 2 },
  wholeLine: { flexBasis: '100%' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  action: { paddingRight: space.md, paddingVertical: space.xs },
  below: { width: '100%', justifyContent: 'flex-end', paddingBottom: space.md },
}));
