import type { CalendarDate, Instant } from '@mesura/domain/dates';
import type { Goal } from '@mesura/domain/goals';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface GoalTables {
  goals: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    metric: Goal['metric'];
    startValue: number;
    targetValue: number;
    startDate: CalendarDate;
    deadline: CalendarDate | null;
    droppedAt: Timestamp | null;
    recordedAt: Generated<Instant>;
    createdAt: Timestamp;
  };
}
