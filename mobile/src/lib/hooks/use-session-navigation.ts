import type { PushTarget } from '@chamberline/contract/push';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import { getAppServices } from '../app-services';
import type { ReceivedPush } from '../device/push-service';
import { getNoticePath, getThreadPath } from '../paths';
import { getSession, useSessionStore } from '../stores/session';
import { showToast } from '../toasts';
import { refreshMemberData } from './use-refresh-member-data';

function openPushTarget({ type, id }: PushTarget): void {
  router.navigate(type === 'thread' ? getThreadPath(id) : getNoticePath(id), { withAnchor: true });
}

function handlePush({ target, wasTapped }: ReceivedPush): void {
  refreshMemberData();
  if (wasTapped) {
    openPushTarget(target);
  } else if (getSession()) {
    const action = { label: t('common.open'), onPress: () => openPushTarget(target) };
    showToast(t(`push.${target.type}`), { action, position: 'top' });
  }
}

/** Navigates for events from outside any screen: a push, or a session that expired. */
export function useSessionNavigation(): void {
  useEffect(() => getAppServices().push.onReceive(handlePush), []);

  const hasExpired = useSessionStore((state) => state.hasExpired);
  useEffect(() => {
    if (hasExpired) router.navigate('/sign-in');
  }, [hasExpired]);
}
