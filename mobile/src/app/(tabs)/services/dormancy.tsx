import type { ReactNode } from 'react';
import { NoticeFilingScreen } from '@/components/notices/NoticeFilingScreen';

export default function DormancyScreen(): ReactNode {
  return <NoticeFilingScreen kind="dormancy" />;
}
