import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../data/connection';
import { refusalText } from '../i18n/refusal-text';
import { refusalOf } from '../sync/failure';
import { StaleNotice, UpdatingNotice } from '../ui/freshness';
import { EmptyState, ErrorState, LoadingState } from '../ui/states';

interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows whatever is known, however old, and otherwise says why there is nothing. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, isFetching } = query;
  const retry = () => void query.refetch();

  if (data !== undefined) {
    return (
      <>
        {children(data)}
        {!isOffline && isFetching && <UpdatingNotice />}
        {!isOffline && !isFetching && Boolean(error) && <StaleNotice onRetry={retry} />}
      </>
    );
  }

  const refusal = refusalOf(error);
  if (refusal?.code === 'notFound') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.notFound.title')}
        message={refusalText(refusal)}
      />
    );
  }
  if (error && !isFetching && !isOffline) {
    return <ErrorState message={refusal && refusalText(refusal)} onRetry={retry} />;
  }
  return <AwaitingData />;
}

export function AwaitingData({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return <LoadingState message={message} />;
  return (
    <EmptyState
      tone="caution"
      icon={WifiOff}
      title={t('common.noConnection.title')}
      message={t('common.noConnection.message')}
    />
  );
}
