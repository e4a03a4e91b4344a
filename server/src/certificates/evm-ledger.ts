import type { Settings } from '../settings';
import type { Ledger } from './ledger';

export const createEvmLedger: (settings: Settings) => Promise<Ledger | null> = async () => null;
