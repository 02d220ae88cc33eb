import type { Meal } from '@mesura/domain/diary';
import type { ReactNode } from 'react';
import { Columns } from '..';

/** Lays out the four meals in one column on a phone, and in two where there is room. */
export function MealGrid({ renderMeal }: { renderMeal(meal: Meal): ReactNode }) {
  return (
    <Columns minWidth={320}>
      <>
        {renderMeal('breakfast')}
        {renderMeal('lunch')}
      </>
      <>
        {renderMeal('dinner')}
        {renderMeal('snack')}
      </>
    </Columns>
  );
}
