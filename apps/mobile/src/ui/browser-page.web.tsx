import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type * as native from './browser-page';
import { useTheme } from './theme';

/** What React Native's styles cannot say: the focus ring, scroll bars, a hint that is cut short. */
export const PageStyles: typeof native.PageStyles = () => {
  const { colors, dark } = useTheme();
  return (
    <style>{`
      html { color-scheme: ${dark ? 'dark' : 'light'}; background: ${colors.ground}; }
      * { scrollbar-width: thin; scrollbar-color: ${colors.outline} transparent; }
      input { text-overflow: ellipsis; }
      :where(:focus-visible) { outline: 3px solid ${colors.focus}; outline-offset: 2px; }
    `}</style>
  );
};

/** Screen readers choose their voice by it. */
export const usePageLanguage: typeof native.usePageLanguage = () => {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
};

export const usePageTitle: typeof native.usePageTitle = (title) => {
  const appName = useTranslation().t('common.appName');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    document.title = `${title} · ${appName}`;
    return () => {
      document.title = appName;
    };
  }, [isFocused, title, appName]);
};

export const useBrowserExitGuard: typeof native.useBrowserExitGuard = (active, ask) => {
  const isFocused = useIsFocused();

  // The router follows the browser's own Back without asking the screen that it removes.
  const holdBack = useEffectEvent((event: NavigateEvent) => {
    const { navigationType, userInitiated, cancelable, destination } = event;
    if (!isFocused || navigationType !== 'traverse' || !userInitiated || !cancelable) return;
    event.preventDefault();
    ask(() => navigation.traverseTo(destination.key));
  });

  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if ('navigation' in window) navigation.addEventListener('navigate', holdBack, { signal });
    return () => listening.abort();
  }, [active]);
};
