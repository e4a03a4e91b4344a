import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { startOutboxSender } from '../outbox/outbox-sender';
import { startQueryPersistence } from '../query/query-persistence';
import { synchroniseSession } from '../session/session-lifecycle';

function startSessionSynchronisation(): () => void {
  function synchroniseIfActive(): void {
    if (onlineManager.isOnline() && focusManager.isFocused()) void synchroniseSession();
  }
  synchroniseIfActive();
  const unsubscribeFromNetwork = onlineManager.subscribe(synchroniseIfActive);
  const unsubscribeFromFocus = focusManager.subscribe(synchroniseIfActive);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
  };
}

export function useBackgroundWork(): void {
  useEffect(() => startQueryPersistence(), []);
  useEffect(() => startOutboxSender(), []);
  useEffect(() => startSessionSynchronisation(), []);
}
