import type { PlanTarget } from '@mesura/domain/diary';
import type { Allergies } from '@mesura/domain/evaluations';
import type { PlanContent, PlanFood } from '@mesura/domain/plans';
import { createContext } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { DraftStore } from './draftStore';

export interface Editor {
  store: DraftStore;
  /** The store's content with the current version of each food, and without flagged swaps. */
  content: PlanContent;
  allergies: Allergies;
  target: PlanTarget | undefined;
  ownFoods: PlanFood[];
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}
