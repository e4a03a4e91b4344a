import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

export function useReducedMotion(): boolean {
  const query = useQuery({
    queryKey: ['reduced-motion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    networkMode: 'always',
  });
  return query.data ?? false;
}
