import type { ReactNode } from 'react';
import { NoticeFilingScreen } from '@/components/notices/NoticeFilingScreen';

export default function ResumptionScreen(): ReactNode {
  return <NoticeFilingScreen kind="resumption" />;
}
