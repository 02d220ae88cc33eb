import { getCalendarDate } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import { buildProgressMatrix } from '@mesura/domain/measurements';
import type { Patient } from '@mesura/domain/patients';
import { isDateInRange, REPORT_SECTIONS, type ReportRange, type ReportSection } from '@mesura/domain/reports';
import { listPatientAppointments } from '../appointments/queries';
import type { Database } from '../db/database';
import { listDiaryEntries } from '../diary/queries';
import { listEvaluations } from '../evaluations/queries';
import { listGoals } from '../goals/queries';
import { listMeasurements } from '../measurements/queries';
import { getPatient } from '../patients/queries';
import { type Letterhead, loadLetterhead } from '../pdf/letterhead';
import { findPlanInForce } from '../plans/publishedPlans';
import { listRecommendations } from '../recommendations/queries';
import { listDiaryComments } from '../visits/diaryComments';
import { listVisitNotes } from '../visits/visitNotes';
import { listDayTotals } from './diaryQueries';

/** The number of diary days whose foods a PDF lists. */
const DETAILED_DAY_COUNT = 31;

interface SectionScope {
  db: Database;
  patientId: string;
  range: ReportRange;
  letterhead: Letterhead;
}

export type SectionData = { [Name in ReportSection]: Awaited<ReturnType<(typeof SECTION_LOADERS)[Name]>> };

export type LoadedSection<Name extends ReportSection = ReportSection> = { name: Name; data: SectionData[Name] };

export interface Report {
  patient: Patient;
  letterhead: Letterhead;
  language: Language;
  range: ReportRange;
  /** In the order of `REPORT_SECTIONS`. */
  sections: LoadedSection[];
}

interface ReportRequest extends Pick<Report, 'language' | 'range'> {
  patientId: string;
  sectionNames: ReportSection[];
  now: Date;
}

function filterByDate<Item extends { date: string }>(items: Item[], range: ReportRange): Item[] {
  return items.filter(({ date }) => isDateInRange(date, range));
}

/** Lists the version in force at the end of the range, however old, followed by the earlier versions in the range. */
async function loadEvaluations({ db, patientId, range }: SectionScope) {
  const versions = filterByDate(await listEvaluations(db, patientId), { to: range.to });
  return versions.filter(({ date }, index) => index === 0 || isDateInRange(date, range));
}

async function loadMeasurements({ db, patientId, range }: SectionScope) {
  return filterByDate(await listMeasurements(db, patientId), range);
}

function loadGoals({ db, patientId }: SectionScope) {
  return listGoals(db, patientId);
}

async function loadDiary({ db, patientId, range }: SectionScope) {
  const days = await listDayTotals(db, patientId, range);
  const detailedDays = days.slice(-DETAILED_DAY_COUNT);
  const detailedRange = { from: detailedDays[0]?.date, to: detailedDays.at(-1)?.date };
  return {
    days,
    detailedDays,
    detailedEntries: days.length > 0 ? await listDiaryEntries(db, patientId, detailedRange) : [],
    comments: filterByDate(await listDiaryComments(db, patientId), range),
  };
}

async function loadRecommendations({ db, patientId, range, letterhead: { timeZone } }: SectionScope) {
  const recommendations = await listRecommendations(db, patientId);
  return recommendations.filter(({ publishedAt }) => isDateInRange(getCalendarDate(publishedAt, timeZone), range));
}

async function loadAppointments({ db, patientId, range, letterhead: { timeZone } }: SectionScope) {
  const appointments = await listPatientAppointments(db, patientId);
  return appointments.filter(({ startsAt }) => isDateInRange(getCalendarDate(startsAt, timeZone), range));
}

async function loadVisitNotes({ db, patientId, range }: SectionScope) {
  return filterByDate(await listVisitNotes(db, patientId), range);
}

const SECTION_LOADERS = {
  evaluation: loadEvaluations,
  measurements: async (scope) => ({ measurements: await loadMeasurements(scope), goals: await loadGoals(scope) }),
  matrix: async (scope) => buildProgressMatrix(await loadMeasurements(scope)),
  goals: loadGoals,
  diary: loadDiary,
  plan: ({ db, patientId, range }) => findPlanInForce(db, patientId, range.to ?? undefined),
  recommendations: loadRecommendations,
  appointments: loadAppointments,
  visitNotes: loadVisitNotes,
} satisfies Record<ReportSection, (scope: SectionScope) => Promise<unknown>>;

export async function loadReport(db: Database, request: ReportRequest): Promise<Report> {
  const { patientId, sectionNames, range, language, now } = request;
  const letterhead = await loadLetterhead(db, patientId, now);
  const sections: LoadedSection[] = [];
  for (const name of REPORT_SECTIONS.filter((section) => sectionNames.includes(section))) {
    sections.push({ name, data: await SECTION_LOADERS[name]({ db, patientId, range, letterhead }) });
  }
  return { patient: await getPatient(db, patientId), letterhead, language, range, sections };
}
