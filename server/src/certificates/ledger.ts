export type Ledger = object;
