import type { BusinessRecord } from '@chamberline/contract/office/businesses';

export const SAMPLE_BUSINESSES: BusinessRecord[] = [];
