import { randomUUID } from 'node:crypto';
import { inviteRoutes } from '@mesura/domain/invites';
import { noticeRoutes } from '@mesura/domain/notices';
import { diaryCommentRoutes, visitNoteRoutes } from '@mesura/domain/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLinkedPatient, createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { loadRouteExamples } from '../http/testing/loadRouteExamples';
import { readPdfText } from '../pdf/testing/readPdf';
import { addComment, addVisitNote, VALID_COMMENT, VALID_NOTE } from './testing/visitFixtures';

const server = setUpTestServer();
const readExamples = loadRouteExamples().filter(({ route }) => route.method === 'GET');
let nutritionist;
let patient;
let params;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  params = { id: patient.patientId };
});

async function listBodies(client, route) {
  return (await client.call(route, { params })).items.map(({ body }) => body);
}

function listAuditEntries(actionPrefix) {
  return server.db
    .selectFrom('auditEntries')
    .select(['action', 'details'])
    .where('patientId', '=', params.id)
    .where('action', 'like', `${actionPrefix}%`)
    .execute();
}

describe('a visit note', () => {
  function readResponseText({ headers, body }) {
    if (headers.get('content-type') === 'application/pdf') {
      return readPdfText(body);
    }
    return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  }

  test('is listed newest first', async () => {
    await addVisitNote(nutritionist, params.id, { date: '2024-03-02', body: 'Newer' });
    await addVisitNote(nutritionist, params.id, { date: '2024-03-01', body: 'Older' });
    expect(await listBodies(nutritionist, visitNoteRoutes.list)).toEqual(['Newer', 'Older']);
  });

  test('is stored once when the request is retried', async () => {
    const id = randomUUID();
    await addVisitNote(nutritionist, params.id, { id });
    await addVisitNote(nutritionist, params.id, { id });
    expect(await listBodies(nutritionist, visitNoteRoutes.list)).toHaveLength(1);
  });

  test('is refused when a retry has edited text', async () => {
    const { id } = await addVisitNote(nutritionist, params.id);
    const body = { ...VALID_NOTE, id, body: 'Works days.' };
    expect((await nutritionist.send(visitNoteRoutes.create, { params, body })).body.code).toBe('already_saved');
  });

  test('cannot have a future date', async () => {
    const { body } = await nutritionist.send(visitNoteRoutes.create, {
      params,
      body: { ...VALID_NOTE, date: '2099-01-01' },
    });
    expect(body.fields).toEqual({ date: 'The date cannot be in the future.' });
  });

  test('is corrected with an audit entry', async () => {
    const previous = await addVisitNote(nutritionist, params.id);
    await nutritionist.call(visitNoteRoutes.update, {
      params: { ...params, noteId: previous.id },
      body: { body: 'Works days.' },
    });
    expect(await listBodies(nutritionist, visitNoteRoutes.list)).toEqual(['Works days.']);
    expect(await listAuditEntries('visitNote')).toEqual([{ action: 'visitNoteCorrected', details: { previous } }]);
  });

  test('is removed with an audit entry', async () => {
    const previous = await addVisitNote(nutritionist, params.id);
    await nutritionist.call(visitNoteRoutes.delete, { params: { ...params, noteId: previous.id } });
    expect(await listBodies(nutritionist, visitNoteRoutes.list)).toEqual([]);
    expect(await listAuditEntries('visitNote')).toEqual([{ action: 'visitNoteRemoved', details: { previous } }]);
  });

  test('cannot be reached through another record', async () => {
    const { id: noteId } = await addVisitNote(nutritionist, params.id);
    const { id } = await invitePatient(nutritionist);
    expect((await nutritionist.send(visitNoteRoutes.delete, { params: { id, noteId } })).body.code).toBe('no_access');
  });

  test.each(readExamples)('does not reach the patient through $route.path', async ({ route, createInput }) => {
    const { id: noteId } = await addVisitNote(nutritionist, params.id, { body: 'secret draft' });
    await nutritionist.call(visitNoteRoutes.update, { params: { ...params, noteId }, body: { body: 'secret note' } });
    const input = await createInput?.({ server, nutritionist, patient, caller: patient, params });

    const response = await patient.send(route, { params, ...input });

    expect(await readResponseText(response)).not.toMatch(/secret (draft|note)/);
  });
});

describe('a diary comment', () => {
  async function listNotices() {
    return (await patient.call(noticeRoutes.list)).items;
  }

  function deleteComment({ id: commentId }) {
    return nutritionist.call(diaryCommentRoutes.delete, { params: { ...params, commentId } });
  }

  test('is refused when a retry has edited text', async () => {
    const { id } = await addComment(nutritionist, params.id);
    const body = { ...VALID_COMMENT, id, body: 'A good lunch.' };
    expect((await nutritionist.send(diaryCommentRoutes.create, { params, body })).body.code).toBe('already_saved');
  });

  test('is visible to the patient', async () => {
    await addComment(nutritionist, params.id);
    const { items } = await patient.call(diaryCommentRoutes.list, { params });
    expect(items).toMatchObject([{ ...VALID_COMMENT, authorName: 'Laura Vega' }]);
  });

  test('notifies the patient once when the request is retried', async () => {
    const id = randomUUID();
    await addComment(nutritionist, params.id, { id });
    await addComment(nutritionist, params.id, { id });
    expect(await listNotices()).toMatchObject([{ content: { kind: 'diaryCommented', date: VALID_COMMENT.date } }]);
  });

  test.each([
    [500, 201],
    [501, 422],
  ])('of %i characters gets status %i', async (length, status) => {
    const body = { ...VALID_COMMENT, body: 'a'.repeat(length) };
    expect(await nutritionist.send(diaryCommentRoutes.create, { params, body })).toMatchObject({ status });
  });

  test('keeps its text in the audit trail when it is removed', async () => {
    const previous = await addComment(nutritionist, params.id);
    await deleteComment(previous);
    expect(await listAuditEntries('diaryComment')).toEqual([{ action: 'diaryCommentRemoved', details: { previous } }]);
  });

  test("is removed with its notice, and without another day's", async () => {
    await addComment(nutritionist, params.id, { date: '2024-03-02' });
    await deleteComment(await addComment(nutritionist, params.id));
    expect(await listNotices()).toMatchObject([{ content: { date: '2024-03-02' } }]);
  });

  test('is removed without the notices of a day that has another comment', async () => {
    await addComment(nutritionist, params.id);
    await deleteComment(await addComment(nutritionist, params.id));
    expect(await listNotices()).not.toEqual([]);
  });
});

describe('after a transfer into a record with text on the same date', () => {
  let newNutritionist;
  let oldTextParams;

  beforeEach(async () => {
    const note = await addVisitNote(nutritionist, params.id, { body: 'Old' });
    const comment = await addComment(nutritionist, params.id, { body: 'Old' });
    oldTextParams = { ...params, noteId: note.id, commentId: comment.id };
    newNutritionist = await createNutritionist(server.url);
    const { id, inviteCode } = await invitePatient(newNutritionist, { email: patient.user.email });
    await addVisitNote(newNutritionist, id, { body: 'New' });
    await addComment(newNutritionist, id, { body: 'New' });
    await patient.call(inviteRoutes.redeem, { body: { code: inviteCode, confirmTransfer: true } });
  });

  test('the file has both notes', async () => {
    expect(await listBodies(newNutritionist, visitNoteRoutes.list)).toEqual(['New', 'Old']);
  });

  test('the file has both comments', async () => {
    expect(await listBodies(patient, diaryCommentRoutes.list)).toEqual(['Old', 'New']);
  });

  test.each([visitNoteRoutes.update, visitNoteRoutes.delete, diaryCommentRoutes.delete])(
    "$method $path refuses the old nutritionist's text",
    async (route) => {
      const response = await newNutritionist.send(route, { params: oldTextParams, body: { body: 'Changed' } });
      expect(response).toMatchObject({ status: 403, body: { code: 'not_author' } });
    },
  );
});
