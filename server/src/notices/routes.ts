import { noticeRoutes } from '@mesura/domain/notices';
import { implementRoute } from '../http/endpoint';
import { getInbox, markNoticesRead } from './queries';

export const noticeEndpoints = [
  implementRoute(noticeRoutes.list, ({ db, caller, now }) => getInbox(db, caller.userId, now)),

  implementRoute(noticeRoutes.markRead, ({ db, caller, body, now }) =>
    markNoticesRead(db, caller.userId, now, body.id),
  ),
];
