import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';

interface Props {
  icon: LucideIcon;
  fill: string;
  onFill: string;
  size?: number;
  rim?: string;
}

export function IconTile({ icon, fill, onFill, size = 40, rim }: Props) {
  const shape = { width: size, height: size, borderRadius: size / 4, backgroundColor: fill };
  return (
    <View style={[styles.tile, shape, rim !== undefined && { borderWidth: 1, borderColor: rim }]}>
      <Icon icon={icon} color={onFill} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
