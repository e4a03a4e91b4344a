import { type Href, router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

export interface Selection {
  /** The record in the detail pane; always null on a phone. */
  selectedId: string | null;
  openRecord: (id: string) => void;
}

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= sizes.twoPaneBreakpoint;
}

/** Opens a record in the detail pane on a tablet, and on its own screen on a phone. */
export function useSelection(getDetailPath: (id: string) => Href): Selection {
  const isTwoPane = useIsTwoPane();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (isTwoPane) return { selectedId, openRecord: setSelectedId };
  return { selectedId: null, openRecord: (id) => router.push(getDetailPath(id)) };
}
