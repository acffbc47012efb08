import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type * as native from './browser-page';
import { useTheme } from './theme';

/** What React Native's styles cannot say: the keyboard's focus ring, and the scroll bars. */
export const PageStyles: typeof native.PageStyles = () => {
  const { colors, dark } = useTheme();
  return (
    <style>{`
      html { color-scheme: ${dark ? 'dark' : 'light'}; background: ${colors.ground}; }
      * { scrollbar-width: thin; scrollbar-color: ${colors.outline} transparent; }
      :where(:focus-visible) { outline: 3px solid ${colors.focus}; outline-offset: 2px; }
    `}</style>
  );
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

export const useUnloadWarning: typeof native.useUnloadWarning = (warn) => {
  useEffect(() => {
    if (!warn) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [warn]);
};
