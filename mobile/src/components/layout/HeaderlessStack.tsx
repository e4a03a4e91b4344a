import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from '@/lib/hooks/use-reduced-motion';

export function HeaderlessStack(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
