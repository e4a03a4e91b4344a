import { recordIdParamsSchema } from '@chamberline/contract/fields';
import { createBatchSchema, upsertCountsSchema } from '@chamberline/contract/office/batches';
import pLimit from 'p-limit';
import type { App, ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/connection';
import { NotFoundError } from '../http/api-error';
import type { RecordStore } from './record-store';

const MAX_BATCH_BYTES = 16 * 1024 * 1024;

export function registerRecordRoutes<StaffRecord extends { id: string }>(
  app: App,
  { database, settings }: ServerContext,
  store: RecordStore<StaffRecord>,
): void {
  // During an import, writers wait on its locks; queuing them here keeps the pool free for reads.
  const limitWrites = pLimit(1);
  const runWrite = <Result>(
    write: (transaction: DatabaseTransaction) => Promise<Result>,
  ): Promise<Result> => limitWrites(() => database.transaction().execute(write));

  app.put(
    `/office/${store.kind}`,
    {
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        body: createBatchSchema(store.recordSchema),
        response: { 200: upsertCountsSchema },
      },
    },
    (request) =>
      runWrite((transaction) => store.upsertRecords(transaction, request.body, settings)),
  );

  app.delete(
    `/office/${store.kind}/:id`,
    { schema: { params: recordIdParamsSchema } },
    async (request, reply) => {
      const deletedCount = await runWrite((transaction) =>
        store.deleteRecords(transaction, [request.params.id]),
      );
      if (deletedCount === 0) throw new NotFoundError('Record');
      return reply.status(204).send();
    },
  );
}
