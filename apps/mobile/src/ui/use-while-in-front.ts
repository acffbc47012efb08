import { useNavigation } from 'expo-router';

/** For leading on after a save. A slow answer must not move someone who has left the screen. */
export function useWhileInFront() {
  const navigation = useNavigation();
  return (navigate: () => void) => {
    if (navigation.isFocused()) navigate();
  };
}
