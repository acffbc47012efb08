import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/states';

export function NoMatch() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('admin.noMatch.title')}
      message={t('admin.noMatch.message')}
    />
  );
}
