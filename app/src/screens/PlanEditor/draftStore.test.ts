import { createDraftStore, SAVE_DELAY_MS } from './draftStore';

const FIRST_EDIT = { notes: 'First', menus: [] };
const SECOND_EDIT = { notes: 'Second', menus: [] };

let saveDraft;
let storeBackup;

beforeEach(() => {
  jest.useFakeTimers();
  saveDraft = jest.fn(async () => ({ revision: `revision-${saveDraft.mock.calls.length}` }));
  storeBackup = jest.fn();
});

function openStore(overrides) {
  return createDraftStore({ draft: null, backup: null, saveDraft, storeBackup, ...overrides });
}

test('consecutive edits are sent as one save', async () => {
  const store = openStore();
  store.setContent(FIRST_EDIT);
  store.setContent(SECOND_EDIT);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(saveDraft.mock.calls).toEqual([[{ content: SECOND_EDIT, baseRevision: null }]]);
});

test('an edit during a save is sent next, with the new revision', async () => {
  const store = openStore();
  saveDraft.mockImplementationOnce(async () => {
    store.setContent(SECOND_EDIT);
    return { revision: 'revision-1' };
  });
  store.setContent(FIRST_EDIT);
  await jest.runAllTimersAsync();
  expect(saveDraft).toHaveBeenLastCalledWith({ content: SECOND_EDIT, baseRevision: 'revision-1' });
});

test('a failed save keeps the backup', async () => {
  const store = openStore();
  saveDraft.mockRejectedValue(new Error('Offline'));
  store.setContent(FIRST_EDIT);
  await store.flush();
  expect(storeBackup).toHaveBeenLastCalledWith({ content: FIRST_EDIT, baseRevision: null });
});

test('a restored backup is cleared once it is saved', async () => {
  await openStore({ backup: { content: FIRST_EDIT, baseRevision: null } }).flush();
  expect(storeBackup).toHaveBeenLastCalledWith(null);
});

test('a failed publication keeps the content', async () => {
  const store = openStore({ draft: { content: FIRST_EDIT, revision: 'revision-0' } });
  await expect(store.publishDraft(() => Promise.reject(new Error('Offline')))).rejects.toThrow('Offline');
  expect(store.getState().content).toBe(FIRST_EDIT);
});
