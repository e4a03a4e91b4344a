export class MemoryLedger {}
