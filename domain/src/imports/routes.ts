import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { importOptionsSchema, importSummarySchema, MAX_IMPORT_BYTES } from './schemas';

const UPLOAD_ROUTE = {
  method: 'POST',
  access: ACCESS.subscribedNutritionist,
  query: importOptionsSchema,
  upload: { maxBytes: MAX_IMPORT_BYTES },
  response: importSummarySchema,
} as const;

export const importRoutes = {
  preview: defineRoute({
    ...UPLOAD_ROUTE,
    path: '/imports/preview',
    summary: 'Report what a CSV file, an .xlsx workbook or a practice export would add, and its problems',
  }),
  create: defineRoute({
    ...UPLOAD_ROUTE,
    path: '/imports',
    summary: 'Add the patients and measurements of a file in one transaction, without inviting anyone',
    status: 201,
  }),
  getProgress: defineRoute({
    method: 'GET',
    path: '/imports/progress',
    summary: 'Get the saved fraction, from 0 to 1, of the import that the practice is running; null without one',
    access: ACCESS.nutritionist,
    response: z.object({ progress: z.number().nullable() }),
  }),
};
