import { reportRoutes } from '@mesura/domain/reports';
import { RECORD_READERS } from '../../http/testing/callers';

const VALID_QUERY = {
  format: 'csv',
  from: '2024-01-01',
  to: '2024-12-31',
  sections: 'measurements,diary',
  language: 'es',
  paper: 'letter',
  separator: 'semicolon',
};

export const routeExamples = [
  { route: reportRoutes.get, allowed: RECORD_READERS, createInput: () => ({ query: VALID_QUERY }) },
];
