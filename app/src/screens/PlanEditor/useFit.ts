import { type DailyTarget, fitPlan, type PlanContent, type PlanFit } from '@mesura/domain/plans';
import { useState } from 'react';
import { useEditor } from './editorContext';

export interface AppliedFit extends PlanFit {
  previousContent: PlanContent;
}

/** `lastFit` is defined until the next edit, and can be undone until then. */
export function useFit(): { lastFit: AppliedFit | undefined; applyFit(target: DailyTarget): void } {
  const { store, content } = useEditor();
  const [fit, setFit] = useState<AppliedFit>();
  const lastFit = fit?.content === store.getState().content ? fit : undefined;

  function applyFit(target: DailyTarget) {
    // Consecutive fits start from the same portions, so their changes do not accumulate.
    const previousContent = lastFit?.previousContent ?? content;
    const nextFit = fitPlan(previousContent, target);
    setFit({ ...nextFit, previousContent });
    store.setContent(nextFit.content);
  }

  return { lastFit, applyFit };
}
