import type { EventRecord } from '@chamberline/contract/office/content';

export const SAMPLE_EVENTS: EventRecord[] = [];
