import { formatDate } from '@mesura/domain/dates';
import { type DiaryEntry, formatWaterVolume, MEAL_NAMES, MEALS, summarizeDay } from '@mesura/domain/diary';
import type { Language } from '@mesura/domain/language';
import { averageValues, formatNumber, formatShortNumber } from '@mesura/domain/numbers';
import {
  ENERGY_AND_MACROS,
  formatNutrient,
  NUTRIENT_NAMES,
  NUTRIENT_UNITS,
  sumNutrients,
} from '@mesura/domain/nutrients';
import { drawParagraph, drawSubheading, drawTable, type Pdf, type TableCell, type TableRow } from '../../pdf';
import type { DayTotals } from '../diaryQueries';
import { LABELS } from '../labels';
import type { SectionData } from '../loadReport';
import { createNumberColumn, formatOptionalNumber } from './cells';

const NUMBER_WIDTH = 53;

const FIRST_DAY_HEIGHT = 260;

type Diary = SectionData['diary'];

type Amounts = Pick<DayTotals, (typeof ENERGY_AND_MACROS)[number]>;

/** Puts the unit on the header's second line, whatever the length of `name`. */
function createAmountColumn(name: string, unit: string) {
  return createNumberColumn(`${name}\n(${unit})`, NUMBER_WIDTH);
}

function createNutrientColumns(language: Language) {
  return ENERGY_AND_MACROS.map((nutrient) =>
    createAmountColumn(NUTRIENT_NAMES[nutrient][language], NUTRIENT_UNITS[nutrient]),
  );
}

function formatAmounts(amounts: Amounts, language: Language): string[] {
  return ENERGY_AND_MACROS.map((nutrient) => formatOptionalNumber(amounts[nutrient], language));
}

function averageKnownValues(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? averageValues(knownValues) : null;
}

function buildAverageRow(label: string, days: DayTotals[], language: Language): string[] {
  const averages = (['targetKcal', ...ENERGY_AND_MACROS] as const).map((field) =>
    formatOptionalNumber(averageKnownValues(days.map((day) => day[field])), language),
  );
  return [label, formatNumber(days.length, language), ...averages];
}

function drawAverages(pdf: Pdf, days: DayTotals[]): void {
  const { language } = pdf;
  const months = new Set(days.map(({ date }) => date.slice(0, 'YYYY-MM'.length)));
  const monthRows = [...months].map((month) => {
    const monthDays = days.filter(({ date }) => date.startsWith(month));
    return buildAverageRow(formatDate(`${month}-01`, language, 'monthYear'), monthDays, language);
  });
  const periodRow = buildAverageRow(LABELS.wholePeriod[language], days, language);
  drawTable(pdf, {
    columns: [
      { header: LABELS.dailyAverage[language] },
      createNumberColumn(LABELS.loggedDays[language], 84),
      createAmountColumn(LABELS.target[language], NUTRIENT_UNITS.kcal),
      ...createNutrientColumns(language),
    ],
    rows: [periodRow.map((text) => ({ text, style: 'strong' })), ...(months.size > 1 ? monthRows : [])],
  });
  drawParagraph(pdf, LABELS.averagesLegend[language], 'caption');
}

function buildMealRows(foodEntries: DiaryEntry[], language: Language): TableCell[][] {
  return MEALS.filter((meal) => foodEntries.some((entry) => entry.meal === meal)).map((meal) => {
    const entries = foodEntries.filter((entry) => entry.meal === meal);
    return [
      { text: MEAL_NAMES[meal][language], style: 'muted' },
      entries.map(({ foodName, grams }) => `${foodName} (${formatShortNumber(grams, language)}\u00a0g)`).join('; '),
      ...formatAmounts(sumNutrients(entries), language),
    ];
  });
}

function buildDayRows(day: DayTotals, { detailedEntries, comments }: Diary, language: Language): TableRow[] {
  const { date, targetKcal, waterMl } = day;
  const details = [
    formatDate(date, language, 'weekday'),
    targetKcal && `${LABELS.target[language]} ${formatNutrient('kcal', targetKcal, language)}`,
    waterMl && `${LABELS.water[language]} ${formatWaterVolume(waterMl, language)}`,
  ];
  const groupHeader: TableCell[] = [
    { text: formatDate(date, language), style: 'strong' },
    { text: details.filter(Boolean).join(' · '), style: 'muted' },
    ...formatAmounts(day, language).map((text) => ({ text, style: 'strong' as const })),
  ];
  const commentRows = comments
    .filter((comment) => comment.date === date)
    .map(({ body, authorName }): TableCell[] => [
      { text: LABELS.comment[language], style: 'muted' },
      { text: body, caption: authorName },
    ]);
  return [{ groupHeader }, ...buildMealRows(summarizeDay(detailedEntries, date).foodEntries, language), ...commentRows];
}

function describeOmittedDays(listedDayCount: number, language: Language): string {
  return {
    en: `The latest ${listedDayCount} days logged. For earlier days, choose another period or export the CSV.`,
    es: `Los últimos ${listedDayCount} días registrados. Para ver los anteriores, elige otro periodo o exporta el CSV.`,
  }[language];
}

export function drawDiary(pdf: Pdf, diary: Diary): void {
  const { language } = pdf;
  const { days, detailedDays } = diary;
  drawAverages(pdf, days);
  drawSubheading(pdf, LABELS.dayByDay[language], FIRST_DAY_HEIGHT);
  if (detailedDays.length < days.length) {
    drawParagraph(pdf, describeOmittedDays(detailedDays.length, language), 'caption');
  }
  drawTable(pdf, {
    columns: [
      { header: LABELS.date[language], width: 74 },
      { header: LABELS.foods[language] },
      ...createNutrientColumns(language),
    ],
    rows: detailedDays.flatMap((day) => buildDayRows(day, diary, language)),
  });
}
