import type { DraftSave, PlanContent, PlanDraft } from '@mesura/domain/plans';

export const SAVE_DELAY_MS = 500;

/** Edits that the server has not confirmed. */
export type UnsavedDraft = Omit<DraftSave, 'editorId'>;

export interface DraftState {
  /** `null` until a draft is started. */
  content: PlanContent | null;
  /** The server revision that `content` equals or is an edit of. */
  revision: string | null;
  isSaved: boolean;
  /** Why the last save failed. */
  error?: unknown;
}

interface DraftStoreOptions {
  draft: PlanDraft | null;
  backup: UnsavedDraft | null;
  loadDraft(): Promise<PlanDraft | null>;
  saveDraft(unsavedDraft: UnsavedDraft): Promise<{ revision: string }>;
  storeBackup(backup: UnsavedDraft | null): void;
}

/** A request that deletes `revision` of the draft on the server. */
type DraftRequest = (revision: string | null) => unknown;

export type DraftStore = ReturnType<typeof createDraftStore>;

function createSavedState(draft: PlanDraft | null): DraftState {
  return { content: draft?.content ?? null, revision: draft?.revision ?? null, isSaved: true };
}

/** Holds the open draft. It sends one save at a time, and keeps a backup on the device until the server has it all. */
export function createDraftStore({ draft, backup, loadDraft, saveDraft, storeBackup }: DraftStoreOptions) {
  const listeners = new Set<() => void>();
  let state: DraftState = backup
    ? { content: backup.content, revision: backup.baseRevision, isSaved: false }
    : createSavedState(draft);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let saveQueue = Promise.resolve();

  function setState(nextState: DraftState): void {
    state = nextState;
    storeBackup(state.content && !state.isSaved ? { content: state.content, baseRevision: state.revision } : null);
    listeners.forEach((listener) => listener());
  }

  async function saveLatestContent(): Promise<void> {
    const { content, revision: baseRevision, isSaved } = state;
    if (!content || isSaved) {
      return;
    }
    try {
      const { revision } = await saveDraft({ content, baseRevision });
      setState({ content: state.content, revision, isSaved: state.content === content });
    } catch (error) {
      // The backup is not written again: a refusal with `no_access` has just purged it.
      state = { ...state, error };
      listeners.forEach((listener) => listener());
    }
  }

  /** Saves without delay. It never rejects: a failure is reported in the state's `error`. */
  function flush(): Promise<void> {
    clearTimeout(saveTimer);
    saveQueue = saveQueue.then(saveLatestContent);
    return saveQueue;
  }

  async function closeDraft(request: DraftRequest, remainingContent: PlanContent | null): Promise<void> {
    await flush();
    await request(state.revision);
    setState({ content: remainingContent, revision: null, isSaved: true });
  }

  return {
    flush,
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setContent(content: PlanContent): void {
      setState({ ...state, content, isSaved: false });
      clearTimeout(saveTimer);
      saveTimer = setTimeout(flush, SAVE_DELAY_MS);
    },
    /** Resolves a conflict by saving this editor's content over the server's. */
    async overwriteServerDraft(): Promise<void> {
      const { revision } = createSavedState(await loadDraft());
      setState({ ...state, revision });
      await flush();
    },
    /** Resolves a conflict by replacing this editor's content with the server's. */
    async loadServerDraft(): Promise<void> {
      await flush();
      setState(createSavedState(await loadDraft()));
    },
    /** The published content stays in the store, so that it remains on screen while the editor closes. */
    publishDraft: (request: DraftRequest) => closeDraft(request, state.content),
    discardDraft: (request: DraftRequest) => closeDraft(request, null),
  };
}
