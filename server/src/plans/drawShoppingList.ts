import { buildShoppingList, FOOD_GROUP_NAMES, type PlanContent } from '@mesura/domain/plans';
import { drawHeading, drawParagraph, drawTable, type Pdf, type TableCell } from '../pdf';

const TEXTS = {
  title: { en: 'Shopping list', es: 'Lista de compras' },
  hint: {
    en: 'For one week. Amounts are as eaten: cooked, and without peel or bone.',
    es: 'Para una semana. Las cantidades son tal como se comen: cocinadas, y sin piel ni hueso.',
  },
};

export function drawShoppingList(pdf: Pdf, content: PlanContent): void {
  const { language } = pdf;
  const rows = buildShoppingList(content, language).flatMap(({ group, items }) =>
    items.map(({ name, amount }, index): TableCell[] => [
      { text: index === 0 ? FOOD_GROUP_NAMES[group][language] : '', style: 'strong' },
      `☐  ${name}`,
      amount,
    ]),
  );
  drawHeading(pdf, TEXTS.title[language]);
  drawParagraph(pdf, TEXTS.hint[language], 'muted');
  drawTable(pdf, { columns: [{ width: 140 }, {}, { width: 160, align: 'right' }], rows });
}
