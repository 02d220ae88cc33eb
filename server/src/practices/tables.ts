import type { PracticeSettings } from '@mesura/domain/practices';
import type { PlanId } from '@mesura/domain/subscriptions';
import type { Generated } from 'kysely';
import type { GeneratedJson, Timestamp } from '../db/columns';

export interface PracticeTables {
  practices: {
    nutritionistId: string;
    practiceName: string;
    timeZone: string;
    slotMinutes: Generated<number>;
    workHours: GeneratedJson<PracticeSettings['workHours']>;
    breaks: GeneratedJson<PracticeSettings['breaks']>;
    timeOff: GeneratedJson<PracticeSettings['timeOff']>;
    subscriptionPlan: PlanId | null;
    subscriptionEndsAt: Timestamp | null;
  };
}
