import { describeAllergies } from '@mesura/domain/evaluations';
import type { Nutrients } from '@mesura/domain/nutrients';
import { buildOwnFoods, describeServing, FOOD_GROUP_NAMES, type PlanFood } from '@mesura/domain/plans';
import { readInBatches } from '../csv/batches';
import { buildCsvTable, createFieldColumn, type CsvColumn, type CsvTable } from '../csv/csvTable';
import { listOwnFoods } from '../plans/ownFoods';
import { buildPlanCsvHeader, buildPlanCsvRows } from '../plans/planCsv';
import { getTemplate, listTemplates } from '../plans/templates';
import { NUTRIENT_COLUMNS } from '../reports/csv/columns';
import { LABELS } from '../reports/labels';
import { buildRecordTable, type ExportContext } from './recordTable';

/** One plan is up to a megabyte of JSON. */
const BATCH_PLAN_COUNT = 5;

const TEMPLATE_HEADER = { en: 'Template', es: 'Plantilla' };

const PLAN_ID_HEADER = { en: 'Plan ID', es: 'ID del plan' };

const OWN_FOOD_COLUMNS: CsvColumn<PlanFood & { nutrients: Nutrients }>[] = [
  createFieldColumn(LABELS.food, 'name'),
  { header: { en: 'Group', es: 'Grupo' }, getValue: ({ group }) => FOOD_GROUP_NAMES[group] },
  { header: LABELS.grams, getValue: () => 100 },
  ...NUTRIENT_COLUMNS,
  { header: { en: 'Serving (g)', es: 'Porción (g)' }, getValue: ({ portions }) => portions[0]?.grams },
  {
    header: { en: 'Allergens', es: 'Alérgenos' },
    getValue: ({ allergens }, { language }) =>
      allergens ? describeAllergies({ allergens, freeText: null }, language) : LABELS.notRecorded,
  },
  {
    header: { en: 'Ingredients', es: 'Ingredientes' },
    getValue: ({ recipe }, { language }) =>
      recipe?.ingredients.map((ingredient) => describeServing(ingredient, language)).join('; '),
  },
  { header: { en: 'Instructions', es: 'Preparación' }, getValue: ({ recipe }) => recipe?.instructions },
];

async function* generateTemplateRows({ db, nutritionistId, language }: ExportContext) {
  for (const { id, name } of await listTemplates(db, nutritionistId)) {
    const { content } = await getTemplate(db, nutritionistId, id);
    yield buildPlanCsvRows(content, language).map((row) => [name, ...row]);
  }
}

export async function listPlanTables(context: ExportContext): Promise<Record<string, CsvTable>> {
  const { db, nutritionistId, patientsById, language } = context;
  const patientIds = [...patientsById.keys()];
  const planHeader = buildPlanCsvHeader(language);
  const ownFoods = buildOwnFoods(await listOwnFoods(db, nutritionistId)).map((food) => ({
    ...food,
    nutrients: food.per100g,
  }));
  return {
    'meal-plans.csv': buildRecordTable(context, {
      header: [PLAN_ID_HEADER[language], LABELS.startDate[language], LABELS.author[language], ...planHeader],
      batches: readInBatches(db.selectFrom('mealPlans').selectAll(), patientIds, ['entryOrder'], BATCH_PLAN_COUNT),
      buildRows: ({ id, startDate, authorName, content }) =>
        buildPlanCsvRows(content, language).map((row) => [id, startDate, authorName, ...row]),
    }),
    'plan-drafts.csv': buildRecordTable(context, {
      header: planHeader,
      batches: readInBatches(db.selectFrom('planDrafts').selectAll(), patientIds, [], BATCH_PLAN_COUNT),
      buildRows: ({ content }) => buildPlanCsvRows(content, language),
    }),
    'plan-templates.csv': {
      header: [TEMPLATE_HEADER[language], ...planHeader],
      rowBatches: generateTemplateRows(context),
    },
    'own-foods.csv': buildCsvTable(OWN_FOOD_COLUMNS, [ownFoods], context),
  };
}
