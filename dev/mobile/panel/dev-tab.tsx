import { Icon } from '@fleet/mobile/src/ui/icon';
import { makeStyles, radius, size } from '@fleet/mobile/src/ui/theme';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { usePhoneState } from '../phone-state';
import { DevPanel } from './dev-panel';

/** It fits in a screen's margin, so it covers nothing. It turns amber while the phone is hobbled. */
export function DevTab() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isHobbled = usePhoneState(
    ({ isCutOff, camera, location }) => isCutOff || camera === 'denied' || location === 'denied',
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={{ left: 16 }}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.tab, isHobbled && styles.amber, pressed && styles.pressed]}
      >
        <Icon icon={FlaskConical} tone="onFill" size={13} />
      </Pressable>
      {isOpen && <DevPanel onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 16,
    height: size.mainKey,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.badge,
    borderBottomLeftRadius: radius.badge,
    backgroundColor: colors.accent,
  },
  amber: { backgroundColor: colors.caution },
  pressed: { opacity: 0.7 },
}));
