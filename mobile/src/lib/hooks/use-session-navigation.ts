import { router, usePathname } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { getAppServices } from '../app-services';
import type { ReceivedPush } from '../device/push-service';
import { getNoticePath, getThreadPath } from '../paths';
import { getSession, useSessionStore } from '../stores/session';
import { showToast } from '../toasts';
import { refreshMemberData } from './use-refresh-member-data';

function handlePush({ target, wasTapped }: ReceivedPush, currentPath: string): void {
  const targetPath = target.type === 'thread' ? getThreadPath(target.id) : getNoticePath(target.id);
  const openTarget = (): void => router.navigate(targetPath, { withAnchor: true });
  refreshMemberData();
  if (wasTapped) return openTarget();

  const isReadingThread = target.type === 'thread' && targetPath === currentPath;
  if (!getSession() || isReadingThread) return;
  const action = { label: t('common.open'), onPress: openTarget };
  showToast(t(`push.${target.type}`), { action, position: 'top' });
}

/** Navigates for events from outside any screen: a push, or a session that expired. */
export function useSessionNavigation(): void {
  const currentPath = usePathname();
  const onPush = useEffectEvent((push: ReceivedPush) => handlePush(push, currentPath));
  useEffect(() => getAppServices().push.onReceive(onPush), []);

  const hasExpired = useSessionStore((state) => state.hasExpired);
  useEffect(() => {
    if (hasExpired) router.navigate('/sign-in');
  }, [hasExpired]);
}
