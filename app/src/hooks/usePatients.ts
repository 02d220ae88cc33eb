import { type PatientDetails, patientRoutes, type PatientRow } from '@mesura/domain/patients';
import { useEffect } from 'react';
import { useReadCache } from '../api/ApiProvider';
import { purgePatients } from '../api/purgePatients';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';
import { useIdleTickCount } from './useIdleTickCount';

const TRANSFER_CHECK_START_TICK = 2;
const TRANSFER_CHECK_INTERVAL_MS = 120_000;

export function usePatients() {
  return useApiQuery(patientRoutes.list, { query: {} }, { select: selectItems });
}

export function usePatient(patientId: string) {
  return useApiQuery(patientRoutes.get, { params: { id: patientId } });
}

export function useFileHistory(patientId: string) {
  return useApiQuery(patientRoutes.listHistory, { params: { id: patientId } }, { select: selectItems });
}

export function useCreatePatient() {
  return useApiMutation((api, body: PatientDetails & { id: string }) => api.call(patientRoutes.create, { body }));
}

export function useUpdatePatient(patientId: string) {
  return useApiMutation((api, body: Partial<PatientDetails>) =>
    api.call(patientRoutes.update, { params: { id: patientId }, body }),
  );
}

export function useReissueInvite() {
  return useApiMutation((api, patientId: string) => api.call(patientRoutes.invite, { params: { id: patientId } }));
}

export function useUnlinkAccount(patientId: string) {
  return useApiMutation((api) => api.call(patientRoutes.unlink, { params: { id: patientId } }));
}

function selectTransferredIds({ items }: { items: PatientRow[] }): string[] {
  return items.filter(({ status }) => status === 'transferred').map(({ id }) => id);
}

/** Watches the patient list, whatever the screen, and removes each transferred patient from the read cache. */
export function usePurgeTransferredPatients(): void {
  const readCache = useReadCache();
  const isFirstScreenLoaded = useIdleTickCount(TRANSFER_CHECK_START_TICK) === TRANSFER_CHECK_START_TICK;
  const { data: transferredIds } = useApiQuery(
    patientRoutes.list,
    { query: {} },
    { enabled: isFirstScreenLoaded, select: selectTransferredIds, refetchInterval: TRANSFER_CHECK_INTERVAL_MS },
  );

  useEffect(() => {
    if (transferredIds?.length) {
      purgePatients(readCache, transferredIds);
    }
  }, [readCache, transferredIds]);
}
