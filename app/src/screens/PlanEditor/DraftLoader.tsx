import { findTargetOnDate } from '@mesura/domain/diary';
import { getCurrentAllergies } from '@mesura/domain/evaluations';
import { buildOwnFoods, refreshFoods, removeFlaggedSwaps } from '@mesura/domain/plans';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { QueryView, Screen, ScrollContent } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useEvaluations } from '../../hooks/useEvaluations';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { useOwnFoods } from '../../hooks/useOwnFoods';
import { usePatientId } from '../../hooks/usePatientId';
import { useTargets } from '../../hooks/useTargets';
import { DraftEditor } from './DraftEditor';
import { type Editor, EditorContext } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { StartOptions } from './StartOptions';
import { useDraftStore } from './useDraftStore';

function LoadedDraft(props: Omit<Editor, 'content'>) {
  const { store, ownFoods, allergies } = props;
  const { data: catalog } = useFoodCatalog();
  const storedContent = useSyncExternalStore(store.subscribe, () => store.getState().content);
  const content = useMemo(() => {
    const findFood = (foodId: string) => ownFoods.find(({ id }) => id === foodId) ?? catalog?.findFood(foodId);
    return storedContent && removeFlaggedSwaps(refreshFoods(storedContent, findFood), allergies);
  }, [storedContent, ownFoods, catalog, allergies]);

  return content ? (
    <EditorContext value={{ ...props, content }}>
      <DraftEditor />
    </EditorContext>
  ) : (
    <Screen header={<EditorHeader />}>
      <StartOptions onStart={store.setContent} />
    </Screen>
  );
}

/** Shows the editor only once the allergies are known, so that no food ever appears unflagged. */
export function DraftLoader() {
  const patientId = usePatientId();
  const today = usePracticeToday();
  const queries = [useDraftStore(patientId), useEvaluations(patientId), useTargets(patientId), useOwnFoods()] as const;
  const [{ data: store }, { data: evaluations }, { data: targets }, { data: definitions }] = queries;
  const ownFoods = useMemo(() => definitions && buildOwnFoods(definitions), [definitions]);
  const allergies = useMemo(() => evaluations && getCurrentAllergies(evaluations), [evaluations]);

  if (store && allergies && targets && ownFoods) {
    return (
      <LoadedDraft store={store} allergies={allergies} target={findTargetOnDate(targets, today)} ownFoods={ownFoods} />
    );
  }
  const pendingQuery: UseQueryResult | undefined = queries.find(({ data }) => data === undefined);
  return (
    <Screen header={<EditorHeader />}>
      <ScrollContent>{pendingQuery && <QueryView query={pendingQuery}>{() => null}</QueryView>}</ScrollContent>
    </Screen>
  );
}
