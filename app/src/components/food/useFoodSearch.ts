import type { Food } from '@mesura/domain/foods';
import { useMemo } from 'react';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { useLanguage } from '../../i18n/LanguageProvider';

const RESULT_LIMIT = 40;

interface FoodSearch {
  status: 'loading' | 'failed' | 'ready';
  foods: Food[];
}

export function useFoodSearch(query: string, ownFoods: Food[]): FoodSearch {
  const language = useLanguage();
  const { data: catalog, isError } = useFoodCatalog();
  return useMemo(() => {
    if (!catalog) {
      return { status: isError ? 'failed' : 'loading', foods: [] };
    }
    try {
      const foods = query === '' ? [] : catalog.searchFoods(query, { language, ownFoods, limit: RESULT_LIMIT });
      return { status: 'ready', foods };
    } catch (error) {
      console.warn('Food search failed', error);
      return { status: 'failed', foods: [] };
    }
  }, [catalog, isError, query, language, ownFoods]);
}
