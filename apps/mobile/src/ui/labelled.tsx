import type { ReactNode } from 'react';
import { Stack } from './stack';
import { Text } from './text';

/** A field's visible label, over a control that speaks its own. */
export function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text aria-hidden variant="label" tone="inkMuted">
        {label}
      </Text>
      {children}
    </Stack>
  );
}
