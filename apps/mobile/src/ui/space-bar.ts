interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** Browsers tick a checkbox, a radio or a switch with Space. Pressable does so only for buttons. */
export function pressedBySpaceToo(onPress: () => void) {
  return {
    onPress,
    onKeyDown(event: KeyPress) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  } as { onPress: () => void };
}
