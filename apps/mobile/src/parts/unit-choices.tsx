import type { Unit } from '@fleet/domain/unit';
import { inTreeOrder } from '@fleet/domain/unit-tree';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { View } from 'react-native';
import type { Choice } from '../ui/choice-list';
import { Icon } from '../ui/icon';
import { space } from '../ui/theme';

/** Deeper levels share an indent, so that a name always has room. */
const maxIndents = 4;

export function TreeIndent({ depth }: { depth: number }) {
  if (depth === 0) return null;
  return (
    <View style={{ paddingLeft: Math.min(depth - 1, maxIndents) * space.xl }}>
      <Icon icon={CornerDownRight} tone="outline" size={18} />
    </View>
  );
}

/** The units as options of a choice list, laid out as their tree. */
export function unitChoices(units: Unit[]): Choice<string>[] {
  return inTreeOrder(units).map(({ id, name, depth }) => ({
    value: id,
    label: name,
    leading: depth > 0 && <TreeIndent depth={depth} />,
  }));
}
