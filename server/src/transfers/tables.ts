import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface TransferTables {
  formerPatients: { nutritionistId: string; patientId: string; name: string };
  transferLogs: {
    id: Generated<string>;
    patientId: string;
    fromNutritionistId: string | null;
    toNutritionistId: string | null;
    at: Timestamp;
  };
}
