import { MAX_BATCH_SIZE } from '@chamberline/contract/office/batches';
import type { RecordKind } from '../../records/record-store';
import type { FileLayout } from './file-layout';

function createDefaultLayout(store: FileLayout['store']): FileLayout {
  return { store, keyFields: ['id'], batchSize: MAX_BATCH_SIZE };
}

/** Imports only the store of `kind`, which keeps start-up short. */
export async function loadLayout(kind: RecordKind): Promise<FileLayout> {
  switch (kind) {
    case 'contacts':
      return (await import('./contact-layout')).contactLayout;
    case 'businesses':
      return (await import('./business-layout')).businessLayout;
    case 'members':
      return (await import('./member-layout')).memberLayout;
    case 'events':
      return createDefaultLayout((await import('../../content/event-store')).eventStore);
    case 'news':
      return createDefaultLayout((await import('../../content/news-store')).newsStore);
  }
}
