import {
  recordSheetParamsSchema,
  recordSheetSchema,
} from '@chamberline/contract/office/record-sheets';
import { recordSheetRequestSchema } from '@chamberline/contract/record-sheets';
import contentDisposition from 'content-disposition';
import { selectLanguage } from '../accounts/language';
import type { ServerModule } from '../context';
import { getRecordSheet, issueRecordSheet } from './record-sheet-store';
import { renderRecordSheet } from './sheet-layout';
import { SHEET_TEXTS } from './sheet-texts';

export const recordSheetsModule: ServerModule = {
  registerMemberRoutes(app, context) {
    app.post(
      '/record-sheets',
      {
        schema: {
          description: 'Answers 200 with a PDF, in English or German by Accept-Language',
          body: recordSheetRequestSchema,
        },
      },
      async (request, reply) => {
        const language = selectLanguage(undefined, request.headers['accept-language']);
        const sheet = await issueRecordSheet(context, request.memberId, request.body.firmId);
        const pdfBytes = await renderRecordSheet(sheet, context.settings, language);
        const fileName = `${SHEET_TEXTS[language].fileName}-${sheet.reference}.pdf`;
        return reply
          .type('application/pdf')
          .header('content-disposition', contentDisposition(fileName))
          .send(pdfBytes);
      },
    );
  },

  registerOfficeRoutes(app, { database }) {
    app.get(
      '/office/record-sheets/:reference',
      { schema: { params: recordSheetParamsSchema, response: { 200: recordSheetSchema } } },
      (request) => getRecordSheet(database, request.params.reference),
    );
  },
};
