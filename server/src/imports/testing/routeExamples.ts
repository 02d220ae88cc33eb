import { importRoutes } from '@mesura/domain/imports';
import { NUTRITIONISTS, SUBSCRIBED_NUTRITIONISTS } from '../../http/testing/callers';

function createUpload() {
  return { query: { filename: 'patients.csv' }, body: Buffer.from('Name\nTom Becker\n') };
}

export const routeExamples = [
  { route: importRoutes.preview, allowed: SUBSCRIBED_NUTRITIONISTS, createInput: createUpload },
  { route: importRoutes.create, allowed: SUBSCRIBED_NUTRITIONISTS, createInput: createUpload },
  { route: importRoutes.getProgress, allowed: NUTRITIONISTS },
];
