import { noticeRoutes } from '@mesura/domain/notices';
import { SIGNED_IN_USERS } from '../../http/testing/callers';

export const routeExamples = [
  { route: noticeRoutes.list, allowed: SIGNED_IN_USERS },
  { route: noticeRoutes.markRead, allowed: SIGNED_IN_USERS, createInput: () => ({ body: {} }) },
];
