import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepWorkCarried } from '../../data/use-carried-work';
import { useInbox } from '../../data/use-inbox';
import { useSoughtVehicles } from '../../data/use-searches';
import { toast } from '../../ui/toast';
import { describeNotice } from './describe-notice';

/** Keeps the person's work on the phone, and tells them of each new notification. */
export function WorkWatcher() {
  const { t } = useTranslation();
  const notifications = useInbox().data?.items;
  const lastSeenId = useRef<number>(undefined);
  useKeepWorkCarried();
  useSoughtVehicles();

  useEffect(() => {
    if (!notifications) return;
    const [newest] = notifications;
    const newestId = Number(newest?.id ?? 0);
    // What was waiting at the start is left to the badge.
    const hasArrived = newestId > (lastSeenId.current ?? Infinity);
    if (hasArrived && newest?.readAt === null) toast.info(describeNotice(t, newest.notice).title);
    lastSeenId.current = newestId;
  }, [notifications, t]);

  return null;
}
