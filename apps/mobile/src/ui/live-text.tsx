import type { ComponentProps } from 'react';
import { useAnnouncement } from './announce';
import { Text } from './text';

/** A screen reader says it when it appears, and whenever it changes. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text aria-live="polite" {...props} />;
}
