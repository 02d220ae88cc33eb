import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import type { Pool } from 'pg';
import type { AccountTables } from '../accounts/tables';
import type { AppointmentTables } from '../appointments/tables';
import type { AttentionTables } from '../attention/tables';
import type { AuditTables } from '../audit/tables';
import type { DiaryTables } from '../diary/tables';
import type { EvaluationTables } from '../evaluations/tables';
import type { GoalTables } from '../goals/tables';
import type { MeasurementTables } from '../measurements/tables';
import type { NoticeTables } from '../notices/tables';
import type { PatientTables } from '../patients/tables';
import type { PlanTables } from '../plans/tables';
import type { PracticeTables } from '../practices/tables';
import type { RecommendationTables } from '../recommendations/tables';
import type { SubscriptionTables } from '../subscriptions/tables';
import type { ThrottleTables } from '../throttles/tables';
import type { TransferTables } from '../transfers/tables';
import type { VisitTables } from '../visits/tables';
import { enablePreparedStatements } from './preparedStatements';

export interface Tables
  extends
    AccountTables,
    AppointmentTables,
    AttentionTables,
    AuditTables,
    DiaryTables,
    EvaluationTables,
    GoalTables,
    MeasurementTables,
    NoticeTables,
    PatientTables,
    PlanTables,
    PracticeTables,
    RecommendationTables,
    SubscriptionTables,
    ThrottleTables,
    TransferTables,
    VisitTables {}

export type Database = Kysely<Tables>;

export type DatabaseTransaction = Transaction<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
