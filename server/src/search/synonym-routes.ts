import { synonymGroupsSchema, synonymKindSchema } from '@chamberline/contract/search';
import { z } from 'zod';
import type { ServerModule } from '../context';
import { readSynonymGroups, replaceSynonymGroups } from './synonym-store';

const params = z.object({ kind: synonymKindSchema });
const response = { 200: synonymGroupsSchema };

export const synonymsModule: ServerModule = {
  registerOfficeRoutes(app, { database }) {
    app.get('/office/synonyms/:kind', { schema: { params, response } }, (request) =>
      readSynonymGroups(database, request.params.kind),
    );

    app.put(
      '/office/synonyms/:kind',
      { schema: { params, body: synonymGroupsSchema, response } },
      async (request) => {
        await replaceSynonymGroups(database, request.params.kind, request.body);
        return request.body;
      },
    );
  },
};
