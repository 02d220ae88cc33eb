import { importRoutes } from '@mesura/domain/imports';
import { measurementRoutes } from '@mesura/domain/measurements';
import { patientRoutes } from '@mesura/domain/patients';

/** `content` is the file's bytes, or its lines. */
function createUpload(content, query = {}) {
  return { query, body: Array.isArray(content) ? Buffer.from(content.join('\n')) : content };
}

export function previewFile(nutritionist, content, query) {
  return nutritionist.call(importRoutes.preview, createUpload(content, query));
}

export function importFile(nutritionist, content, query) {
  return nutritionist.call(importRoutes.create, createUpload(content, query));
}

/** Returns the response to an import, whatever its status. */
export function sendImport(nutritionist, content, query) {
  return nutritionist.send(importRoutes.create, createUpload(content, query));
}

export async function listPatients(nutritionist) {
  return (await nutritionist.call(patientRoutes.list, { query: {} })).items;
}

export async function listMeasurements(nutritionist, patientId) {
  return (await nutritionist.call(measurementRoutes.list, { params: { id: patientId } })).items;
}
