import { ACCESS, defineRoute } from '../contract';
import { csvOptionsSchema, reportQuerySchema } from './schemas';

export const reportRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/patients/:id/report',
    summary: "Export a patient's file as PDF or CSV",
    access: ACCESS.anyRole,
    query: reportQuerySchema,
    response: 'file',
  }),
  exportPractice: defineRoute({
    method: 'GET',
    path: '/practice/export',
    summary: 'Export the whole practice as a zip of CSV files',
    access: ACCESS.nutritionist,
    query: csvOptionsSchema,
    response: 'file',
  }),
};
