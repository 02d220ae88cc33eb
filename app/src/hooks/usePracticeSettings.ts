import { accountRoutes } from '@mesura/domain/accounts';
import type { DateRange } from '@mesura/domain/appointments';
import { practiceRoutes, type PracticeSettings, type TimeRange } from '@mesura/domain/practices';
import { hashKey } from '@tanstack/react-query';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useUpdatePractice() {
  return useApiMutation((api, body: Partial<PracticeSettings>) => api.call(practiceRoutes.update, { body }));
}

/** Returns `entries` with `entry` once, so that a repeated save adds no duplicate. */
function appendUnique<Entry>(entries: Entry[], entry: Entry): Entry[] {
  return [...entries.filter((other) => hashKey([other]) !== hashKey([entry])), entry];
}

/** An update replaces the whole list, so this fetches the current one first. */
export function useAddBreak() {
  return useApiMutation(async (api, range: TimeRange) => {
    const { practice } = await api.call(accountRoutes.get, {});
    const breaks = appendUnique(practice?.breaks ?? [], range).sort();
    return api.call(practiceRoutes.update, { body: { breaks } });
  });
}

/** Like `useAddBreak`. The latest range comes first. */
export function useAddTimeOff() {
  return useApiMutation(async (api, range: DateRange) => {
    const { practice } = await api.call(accountRoutes.get, {});
    const timeOff = appendUnique(practice?.timeOff ?? [], range).sort((first, second) =>
      second.from.localeCompare(first.from),
    );
    return api.call(practiceRoutes.update, { body: { timeOff } });
  });
}

export function useTimeZones() {
  return useApiQuery(practiceRoutes.listTimeZones, {}, { select: selectItems });
}
