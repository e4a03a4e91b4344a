import type { TileSymbol } from '@/components/ui';
import { CirclePause, CirclePlay, FileText, ShieldCheck } from '@/components/ui/icons';
import type { ServiceName } from './use-service-locks';

export const SERVICE_SYMBOLS: Record<ServiceName, TileSymbol> = {
  certify: { icon: ShieldCheck, tone: 'blue' },
  recordSheets: { icon: FileText, tone: 'violet' },
  dormancy: { icon: CirclePause, tone: 'amber' },
  resumption: { icon: CirclePlay, tone: 'green' },
};
