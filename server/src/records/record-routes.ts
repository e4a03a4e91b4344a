import { recordIdParamsSchema } from '@chamberline/contract/fields';
import { createBatchSchema, upsertCountsSchema } from '@chamberline/contract/office/batches';
import type { App, ServerContext } from '../context';
import { NotFoundError } from '../http/api-error';
import type { RecordStore } from './record-store';

const MAX_BATCH_BYTES = 16 * 1024 * 1024;

export function registerRecordRoutes<StaffRecord extends { id: string }>(
  app: App,
  { database, settings }: ServerContext,
  store: RecordStore<StaffRecord>,
): void {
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
      database
        .transaction()
        .execute((transaction) => store.upsertRecords(transaction, request.body, settings)),
  );

  app.delete(
    `/office/${store.kind}/:id`,
    { schema: { params: recordIdParamsSchema } },
    async (request, reply) => {
      const deletedCount = await database
        .transaction()
        .execute((transaction) => store.deleteRecords(transaction, [request.params.id]));
      if (deletedCount === 0) throw new NotFoundError('Record');
      return reply.status(204).send();
    },
  );
}
