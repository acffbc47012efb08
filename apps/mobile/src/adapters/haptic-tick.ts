import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Heavy, so that it is felt through a glove. */
export function hapticTick(): void {
  void impactAsync(ImpactFeedbackStyle.Heavy);
}
