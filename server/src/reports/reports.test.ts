import { appointmentRoutes } from '@mesura/domain/appointments';
import { addCalendarDays } from '@mesura/domain/dates';
import { createWaterEntry } from '@mesura/domain/diary';
import { patientRoutes } from '@mesura/domain/patients';
import { practiceRoutes } from '@mesura/domain/practices';
import { reportRoutes, SHARED_SECTIONS } from '@mesura/domain/reports';
import { beforeEach, describe, expect, test } from 'vitest';
import { openAllHours } from '../../../dev/api/appointments';
import { createLinkedPatient, createNutritionist, setUpTestServer } from '../../../dev/testing';
import { BATCH_ROW_COUNT } from '../csv/batches';
import { parseCsv } from '../csv/testing/parseCsv';
import { addTarget, buildEntry, syncEntries } from '../diary/testing/diaryFixtures';
import { addEvaluation } from '../evaluations/testing/addEvaluation';
import { addGoal } from '../goals/testing/addGoal';
import { addMeasurement, VALID_MEASUREMENT } from '../measurements/testing/addMeasurement';
import { readPdfLayout, readPdfPages, readPdfText } from '../pdf/testing/readPdf';
import { addDraft, addPlan, VALID_PLAN } from '../plans/testing/planFixtures';
import { addRecommendation, VALID_RECOMMENDATION } from '../recommendations/testing/addRecommendation';
import { addVisitNote, VALID_NOTE } from '../visits/testing/visitFixtures';

const FORMATS = ['pdf', 'csv'];

const server = setUpTestServer();
let nutritionist;
let patient;
let patientId;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist, { name: 'Begoña Muñoz' });
  patientId = patient.patientId;
});

function requestReport(query = {}, client = nutritionist) {
  return client.send(reportRoutes.get, { params: { id: patientId }, query });
}

async function fetchText(query = {}, client = nutritionist) {
  const bytes = await client.call(reportRoutes.get, { params: { id: patientId }, query });
  return query.format === 'csv' ? bytes.toString() : readPdfText(bytes);
}

async function addWeights(weightsByDate) {
  for (const [date, weightKg] of Object.entries(weightsByDate)) {
    await addMeasurement(nutritionist, patientId, { date, weightKg });
  }
}

describe('the PDF', () => {
  test('holds the date of each measurement', async () => {
    await addWeights({ '2024-01-15': 80, '2024-02-12': 78, '2024-03-11': 75 });
    expect(await fetchText({ sections: 'measurements' })).toMatch(
      /15 Jan 2024 80.0 .* 12 Feb 2024 78.0 .* 11 Mar 2024 75.0/,
    );
  });

  test('of an empty file says so in every section, on one page', async () => {
    const pages = await readPdfPages((await requestReport()).body);
    expect(pages.map((page) => page.match(/Nothing recorded yet/g).length)).toEqual([SHARED_SECTIONS.length]);
  });

  test('is in the requested language', async () => {
    await addWeights({ '2024-01-15': 70.5 });
    expect(await fetchText({ language: 'es' })).toMatch(/Informe nutricional .* 15 ene 2024 70,5/);
  });

  test('is on the requested paper', async () => {
    expect(await readPdfLayout((await requestReport({ paper: 'letter' })).body)).toMatchObject([{ height: 792 }]);
  });

  test('can hold the matrix alone', async () => {
    await addWeights({ '2024-01-15': 80, '2024-02-12': 78.5 });
    expect(await fetchText({ sections: 'matrix' })).toMatch(
      /Progress matrix Begoña Muñoz Period: all dates 15 Jan 2024 12 Feb 2024 Weight \(kg\) 80.0 78.5 −1.5/,
    );
  });

  test("shows a goal's progress", async () => {
    await addGoal(nutritionist, patientId);
    await addWeights({ '2024-03-01': 75 });
    expect(await fetchText({ sections: 'goals' })).toContain('Weight: 80 kg → 70 kg 50%');
  });

  test('averages only the days that have a food', async () => {
    await syncEntries(patient, [
      buildEntry({ date: '2024-03-01', kcal: 1000 }),
      buildEntry(createWaterEntry('2024-03-02', 'Water')),
      buildEntry({ date: '2024-03-09', kcal: 2000 }),
    ]);
    expect(await fetchText({ sections: 'diary' })).toContain('Whole period 2 – 1,500');
  });

  test('shows each day against the target of that day', async () => {
    await addTarget(nutritionist, patientId, { startDate: '2024-03-01', dailyKcal: 2000 });
    await addTarget(nutritionist, patientId, { startDate: '2024-03-15', dailyKcal: 1700 });
    await syncEntries(patient, [buildEntry({ date: '2024-03-10' })]);
    expect(await fetchText({ sections: 'diary' })).toContain('10 Mar 2024 Sunday · Target 2,000 kcal');
  });

  test('says when it lists only the latest diary days', async () => {
    await syncEntries(
      patient,
      Array.from({ length: 32 }, (_, index) => buildEntry({ date: addCalendarDays('2024-03-01', index) })),
    );
    expect(await fetchText({ sections: 'diary' })).toContain('The latest 31 days logged.');
  });

  test('says when it lists only the latest scale readings', async () => {
    const reading = { ...VALID_MEASUREMENT, patientId, bmi: 22.9, source: 'scale' };
    await server.db.insertInto('measurements').values(Array(32).fill(reading)).execute();
    expect(await fetchText({ sections: 'measurements' })).toContain('the latest 31 scale readings');
  });

  test('has the product as its letterhead when no practice holds the file', async () => {
    await server.db.deleteFrom('users').where('id', '=', nutritionist.user.id).execute();
    expect(await fetchText({}, patient)).toContain('Page 1 Mesura');
  });
});

describe('the CSV', () => {
  test('starts with a byte order mark, so that Excel keeps the accents', async () => {
    expect(await fetchText({ format: 'csv' })).toMatch(/^\ufeffPatient,Begoña Muñoz,/);
  });

  test('keeps a food with a comma and quotes in one cell', async () => {
    await syncEntries(patient, [buildEntry({ foodName: 'Jamón, "ibérico"' })]);
    expect(parseCsv((await requestReport({ format: 'csv' })).body).flat()).toContain('Jamón, "ibérico"');
  });

  test.each([
    ['Spain', { language: 'es', separator: 'semicolon' }, '2024-03-01;70,5;175;'],
    ['Mexico', { language: 'es' }, '2024-03-01,70.5,175,'],
  ])('writes a weight for Excel in %s', async (_region, options, expectedText) => {
    await addWeights({ '2024-03-01': 70.5 });
    expect(await fetchText({ format: 'csv', ...options })).toContain(expectedText);
  });

  test('has the same number of cells in every row', async () => {
    await addWeights({ '2024-03-01': 70.5 });
    const rows = parseCsv((await requestReport({ format: 'csv' })).body);
    expect(new Set(rows.map((row) => row.length)).size).toBe(1);
  });

  test('totals 110.1 and 220.2 kcal as 330.3', async () => {
    await syncEntries(patient, [buildEntry({ kcal: 110.1 }), buildEntry({ kcal: 220.2 })]);
    expect(await fetchText({ format: 'csv', sections: 'diary' })).toContain('\r\n2024-03-01,330.3,');
  });

  test('lists each diary entry once when a day spans two batches', async () => {
    const foodNames = Array.from({ length: BATCH_ROW_COUNT + 1 }, (_, index) => `food${index}`);
    const entries = foodNames.map((foodName) => buildEntry({ foodName }));
    await syncEntries(patient, entries.slice(0, 1));
    await syncEntries(patient, entries.slice(1));
    expect((await fetchText({ format: 'csv', sections: 'diary' })).match(/food\d+/g)).toEqual(foodNames);
  });
});

describe.each(FORMATS)('a %s report', (format) => {
  test('includes both ends of the range and nothing outside it', async () => {
    await addWeights({ '2024-02-29': 91.1, '2024-03-01': 92.2, '2024-03-31': 93.3, '2024-04-01': 94.4 });
    const text = await fetchText({ format, from: '2024-03-01', to: '2024-03-31' });
    expect(new Set(text.match(/9(\d)\.\1/g))).toEqual(new Set(['92.2', '93.3']));
  });

  test('limits the diary to the range', async () => {
    await syncEntries(
      patient,
      [1, 2, 3].map((day) => buildEntry({ date: `2024-03-0${day}`, foodName: `food${day}` })),
    );
    expect((await fetchText({ format, from: '2024-03-02', to: '2024-03-02' })).match(/food\d/g)).toEqual(['food2']);
  });

  test('includes the evaluation in force although it is older than the range', async () => {
    for (const year of [2022, 2023, 2025]) {
      await addEvaluation(nutritionist, patientId, {
        date: `${year}-01-10`,
        clinicalHistory: { notes: `version${year}` },
      });
    }
    const text = await fetchText({ format, from: '2024-01-01', to: '2024-12-31' });
    expect(text.match(/version\d+/g)).toEqual(['version2023']);
  });

  test('reads blank allergies as "Not recorded"', async () => {
    const clinicalHistory = { medications: 'Metformin' };
    await addEvaluation(nutritionist, patientId, { clinicalHistory });
    expect(await fetchText({ format })).toMatch(/Metformin( Allergies |,)Not recorded/);
  });

  test("dates an appointment in the practice's time zone", async () => {
    await openAllHours(nutritionist);
    const visit = { patientId, startsAt: '2024-02-29T23:30:00Z', durationMin: 30, note: 'Night visit' };
    await nutritionist.call(appointmentRoutes.create, { body: visit });
    expect(await fetchText({ format, from: '2024-03-01', to: '2024-03-01' })).toMatch(/00:30.*Night visit/);
  });

  test.each(['America/Mexico_City', 'Pacific/Auckland'])('keeps a measurement on 1 March in %s', async (timeZone) => {
    await nutritionist.call(practiceRoutes.update, { body: { timeZone } });
    await addWeights({ '2024-03-01': 70.5 });
    expect(await fetchText({ format })).toContain(format === 'pdf' ? '1 Mar 2024 70.5' : '2024-03-01,70.5');
  });

  test.each([
    ['goals,recommendations', true],
    ['goals,diary', false],
  ])('with the sections %s has the recommendation: %s', async (sections, isExpected) => {
    await addRecommendation(nutritionist, patientId);
    expect((await fetchText({ format, sections })).includes(VALID_RECOMMENDATION.body)).toBe(isExpected);
  });

  test('includes the current meal plan', async () => {
    await addPlan(nutritionist, patientId);
    expect(await fetchText({ format })).toContain(VALID_PLAN.notes);
  });

  test('warns of an allergy recorded after the meal plan', async () => {
    await addPlan(nutritionist, patientId);
    await addEvaluation(nutritionist, patientId, { clinicalHistory: { allergens: ['peanut'] } });
    expect(await fetchText({ format, sections: 'plan' })).toContain('Have this plan reviewed');
  });

  test('leaves out a draft of a meal plan', async () => {
    await addDraft(nutritionist, patientId);
    expect(await fetchText({ format })).not.toContain(VALID_PLAN.notes);
  });

  test('has an ASCII file name', async () => {
    const { headers } = await requestReport({ format });
    expect(headers.get('content-disposition')).toMatch(
      new RegExp(`nutrition-report-begona-munoz-[\\d-]{10}\\.${format}`),
    );
  });

  test('appears in the history that the patient sees', async () => {
    await requestReport({ format });
    const { items } = await patient.call(patientRoutes.listHistory, { params: { id: patientId } });
    expect(items[0]).toMatchObject({ action: 'exported', actorName: 'Laura Vega' });
  });
});

describe.each(FORMATS)('private visit notes in a %s report', (format) => {
  beforeEach(async () => {
    await addVisitNote(nutritionist, patientId);
  });

  test('are left out by default', async () => {
    expect(await fetchText({ format })).not.toContain(VALID_NOTE.body);
  });

  test('appear when the nutritionist names the section', async () => {
    expect(await fetchText({ format, sections: 'goals,visitNotes' })).toContain(VALID_NOTE.body);
  });

  test('are refused to the patient', async () => {
    const response = await requestReport({ format, sections: 'goals,visitNotes' }, patient);
    expect(response).toMatchObject({ status: 403, body: { code: 'private_section' } });
  });
});
