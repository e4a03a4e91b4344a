import {
  certificateListSchema,
  certificateQuerySchema,
  certificateSchema,
  newCertificateSchema,
} from '@chamberline/contract/certificates';
import { uuidParamsSchema } from '@chamberline/contract/fields';
import { paginateItems } from '@chamberline/contract/lists';
import type { ServerModule } from '../context';
import { ApiError } from '../http/api-error';
import { getStrictRateLimit } from '../http/rate-limits';
import { startAnchoringWorker } from './anchoring-worker';
import { findCertificate, getCertificate, submitHash } from './certificate-store';

export const certificatesModule: ServerModule = {
  registerOpenRoutes(app, { database, settings, services }) {
    app.post(
      '/certificates',
      {
        config: { rateLimit: getStrictRateLimit(settings) },
        schema: {
          body: newCertificateSchema,
          response: { 200: certificateSchema, 201: certificateSchema },
        },
      },
      async (request, reply) => {
        if (!services.ledger) {
          throw new ApiError(503, 'service_not_configured', 'Certification is not configured');
        }
        const { sha256, label } = request.body;
        const { certificate, isCreated } = await submitHash(database, sha256);
        return reply.status(isCreated ? 201 : 200).send({ ...certificate, label });
      },
    );

    app.get(
      '/certificates',
      { schema: { querystring: certificateQuerySchema, response: { 200: certificateListSchema } } },
      async (request) => {
        const certificate = await findCertificate(database, 'sha256', request.query.sha256);
        return paginateItems(certificate ? [certificate] : [], 1);
      },
    );

    app.get(
      '/certificates/:id',
      { schema: { params: uuidParamsSchema, response: { 200: certificateSchema } } },
      (request) => getCertificate(database, 'id', request.params.id),
    );
  },

  startWorkers: startAnchoringWorker,
};
