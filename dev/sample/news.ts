import type { NewsRecord } from '@chamberline/contract/office/content';

export const SAMPLE_NEWS: NewsRecord[] = [];
