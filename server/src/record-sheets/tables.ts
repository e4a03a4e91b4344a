export type RecordSheetTables = Record<never, never>;
