import { practiceRoutes } from '@mesura/domain/practices';
import { implementRoute } from '../http/endpoint';
import { getPractice, updatePractice } from './queries';

export const practiceEndpoints = [
  implementRoute(practiceRoutes.update, async ({ db, caller, body, now }) => {
    await updatePractice(db, caller.userId, body);
    return getPractice(db, caller.userId, now);
  }),

  // Hermes has no `Intl.supportedValuesOf`, so a phone cannot list the time zones itself.
  implementRoute(practiceRoutes.listTimeZones, async () => ({ items: [...Intl.supportedValuesOf('timeZone'), 'UTC'] })),
];
