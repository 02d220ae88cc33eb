import { buildShoppingList, FOOD_GROUP_NAMES, type PlanContent, SHOPPING_LIST_TEXTS } from '@mesura/domain/plans';
import { drawHeading, drawParagraph, drawTable, type Pdf, type TableCell } from '../pdf';

export function drawShoppingList(pdf: Pdf, content: PlanContent): void {
  const { language } = pdf;
  const rows = buildShoppingList(content, language).flatMap(({ group, items }) =>
    items.map(({ name, amount }, index): TableCell[] => [
      { text: index === 0 ? FOOD_GROUP_NAMES[group][language] : '', style: 'strong' },
      `☐  ${name}`,
      amount,
    ]),
  );
  drawHeading(pdf, SHOPPING_LIST_TEXTS.title[language]);
  drawParagraph(pdf, SHOPPING_LIST_TEXTS.hint[language], 'muted');
  drawTable(pdf, { columns: [{ width: 140 }, {}, { width: 160, align: 'right' }], rows });
}
