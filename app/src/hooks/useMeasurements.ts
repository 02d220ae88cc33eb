import { type MeasurementInput, measurementRoutes } from '@mesura/domain/measurements';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useMeasurements(patientId: string) {
  return useApiQuery(measurementRoutes.list, { params: { id: patientId } }, { select: selectItems });
}

export function useCreateMeasurement(patientId: string) {
  return useApiMutation((api, body: MeasurementInput & { id: string }) =>
    api.call(measurementRoutes.create, { params: { id: patientId }, body }),
  );
}

export function useUpdateMeasurement(patientId: string) {
  return useApiMutation((api, { id: measurementId, ...body }: MeasurementInput & { id: string }) =>
    api.call(measurementRoutes.update, { params: { id: patientId, measurementId }, body }),
  );
}

export function useDeleteMeasurement(patientId: string) {
  return useApiMutation((api, measurementId: string) =>
    api.call(measurementRoutes.delete, { params: { id: patientId, measurementId } }),
  );
}
