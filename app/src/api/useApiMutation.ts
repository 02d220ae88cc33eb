import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from './apiClient';
import { useApi } from './ApiProvider';
import { ApiError } from './errors';

/** Runs a write, then refetches the queries on screen. It resolves once they show the change. */
export function useApiMutation<Result, Variables = void>(
  write: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => write(api, variables),
    onSuccess: () => queryClient.invalidateQueries(),
    onError(error) {
      // A 403 or a 409 means that the data on screen is outdated.
      if (error instanceof ApiError && (error.status === 403 || error.status === 409)) {
        queryClient.invalidateQueries();
      }
    },
  });
}
