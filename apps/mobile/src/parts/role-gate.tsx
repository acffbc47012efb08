import { canLead } from '@fleet/domain/staff';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../data/me';
import { refusalText } from '../i18n/refusal-text';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';

interface Props {
  needs: 'lead' | 'admin';
  title: string;
  children: ReactNode;
}

/** Explains a screen that was reached by its address. The server is what enforces the role. */
export function RoleGate({ needs, title, children }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  if (needs === 'lead' ? canLead(me) : me.role === 'admin') return children;
  return (
    <Screen title={title} back="/more">
      <EmptyState
        icon={Lock}
        title={t('admin.notYourRole')}
        message={refusalText({ code: `${needs}sOnly` })}
      />
    </Screen>
  );
}
