import type { Settings } from '../settings';
import type { PushSender } from './push-sender';

export const createGorushSender: (settings: Settings) => PushSender | null = () => null;
