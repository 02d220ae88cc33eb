import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { idSchema } from '../validation';
import { inboxSchema } from './schemas';

export const noticeRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notices',
    summary: 'Get the latest notices, the unread count and the pending reminders',
    access: ACCESS.anyRole,
    response: inboxSchema,
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark one notice as read or, without an id, all that are due',
    access: ACCESS.anyRole,
    body: z.object({ id: idSchema.optional() }),
  }),
};
