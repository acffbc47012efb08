import type { ReactNode } from 'react';

// A phone has no page around the app: nothing to style, and no tab to name or close.

export const PageStyles: () => ReactNode = () => null;

export const usePageLanguage: () => void = () => undefined;

export const usePageTitle: (title: string) => void = () => undefined;

export const useBrowserExitGuard: (
  active: boolean,
  ask: (leave: () => void) => void,
) => void = () => undefined;
