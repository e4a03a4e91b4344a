import {
  eventListSchema,
  eventSchema,
  newsItemSchema,
  newsListSchema,
} from '@chamberline/contract/content';
import { recordIdParamsSchema } from '@chamberline/contract/fields';
import { pageQuerySchema } from '@chamberline/contract/lists';
import type { ServerModule } from '../context';
import { registerRecordRoutes } from '../records/record-routes';
import { getEvent, listUpcomingEvents } from './event-queries';
import { eventStore } from './event-store';
import { getPublishedNewsItem, listPublishedNews } from './news-queries';
import { newsStore } from './news-store';

export const contentModule: ServerModule = {
  registerOpenRoutes(app, { database }) {
    app.get(
      '/events',
      { schema: { querystring: pageQuerySchema, response: { 200: eventListSchema } } },
      (request) => listUpcomingEvents(database, request.query.page),
    );
    app.get(
      '/events/:id',
      { schema: { params: recordIdParamsSchema, response: { 200: eventSchema } } },
      (request) => getEvent(database, request.params.id),
    );
    app.get(
      '/news',
      { schema: { querystring: pageQuerySchema, response: { 200: newsListSchema } } },
      (request) => listPublishedNews(database, request.query.page),
    );
    app.get(
      '/news/:id',
      { schema: { params: recordIdParamsSchema, response: { 200: newsItemSchema } } },
      (request) => getPublishedNewsItem(database, request.params.id),
    );
  },

  registerOfficeRoutes(app, context) {
    registerRecordRoutes(app, context, eventStore);
    registerRecordRoutes(app, context, newsStore);
  },
};
