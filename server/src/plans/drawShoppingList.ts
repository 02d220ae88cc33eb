import {
  buildShoppingList,
  FOOD_GROUP_NAMES,
  type PlanContent,
  SHOPPING_LIST_TEXTS,
  splitShoppingList,
} from '@mesura/domain/plans';
import { drawHeading, drawParagraph, drawTable, type Pdf, type TableCell } from '../pdf';
import { bindAmountUnits, ROW_HEIGHT } from './drawPlan';

const AMOUNT_WIDTH = 122;

/** Draws the list in two columns, each of a food and its amount. */
export function drawShoppingList(pdf: Pdf, content: PlanContent): void {
  const { language } = pdf;
  const [leftRows = [], rightRows = []] = splitShoppingList(buildShoppingList(content, language)).map((sections) =>
    sections.flatMap(({ group, items }): TableCell[][] => [
      [{ text: FOOD_GROUP_NAMES[group][language], style: 'strong' }, ''],
      ...items.map(({ name, amount }): TableCell[] => [
        `☐ ${name}`,
        { text: bindAmountUnits(amount), style: 'caption' },
      ]),
    ]),
  );
  const rows = leftRows.map((cells, index) => [...cells, ...(rightRows[index] ?? [])]);
  drawHeading(pdf, SHOPPING_LIST_TEXTS.title[language], rows.length * ROW_HEIGHT);
  drawParagraph(pdf, SHOPPING_LIST_TEXTS.hint[language], 'muted');
  drawTable(pdf, { columns: [{}, { width: AMOUNT_WIDTH }, {}, { width: AMOUNT_WIDTH }], rows });
}
