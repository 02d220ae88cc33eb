import { buildOwnFoods, FOOD_GROUP_NAMES, type OwnFood, type Product, type Recipe } from '@mesura/domain/plans';
import { useMemo, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useIsOffline } from '../../api/ConnectionProvider';
import { Banner, Button, Columns, EmptyState, PagedList, QueryView, Sheet } from '../../components';
import { LibraryRow } from '../../components/plan/LibraryRow';
import { useDeleteOwnFood, useOwnFoods, useSaveOwnFood } from '../../hooks/useOwnFoods';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { ProductSheet } from './ProductSheet';
import { RecipeSheet } from './RecipeSheet';

interface OpenFood {
  id: string;
  definition: (Partial<Product> & Pick<Product, 'kind'>) | Recipe;
}

const NEW_PRODUCT: OpenFood['definition'] = { kind: 'product', name: '', group: 'other', allergens: null };

const NEW_RECIPE: Recipe = {
  kind: 'recipe',
  name: '',
  group: 'dishes',
  servingCount: 4,
  ingredients: [],
  instructions: '',
};

export function OwnFoodsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const guardWrite = useWriteGuard();
  const query = useOwnFoods();
  const { mutateAsync: saveFood } = useSaveOwnFood();
  const { mutateAsync: deleteFood } = useDeleteOwnFood();
  const [openFood, setOpenFood] = useState<OpenFood | null>(null);
  const products = useMemo(() => buildOwnFoods(query.data ?? []).filter(({ recipe }) => !recipe), [query.data]);

  function renderForm({ id, definition }: OpenFood) {
    const closeForm = () => setOpenFood(null);
    const handlers = {
      onSubmit: (values: OwnFood['definition']) => saveFood({ id, definition: values }).then(closeForm),
      onClose: closeForm,
    };
    return definition.kind === 'product' ? (
      <ProductSheet product={definition} {...handlers} />
    ) : (
      <RecipeSheet recipe={definition} products={products} {...handlers} />
    );
  }

  function renderFood({ id, definition }: OwnFood) {
    return (
      <LibraryRow
        key={id}
        icon={definition.kind === 'recipe' ? 'chef-hat' : 'food-variant'}
        name={definition.name}
        summary={FOOD_GROUP_NAMES[definition.group][language]}
        onOpen={() => setOpenFood({ id, definition })}
        onDelete={() => deleteFood(id)}
      />
    );
  }

  const footer = (
    <Columns minWidth={150}>
      {[NEW_PRODUCT, NEW_RECIPE].map((definition) => (
        <Button
          key={definition.kind}
          variant="secondary"
          label={t(`planEditor.ownFoods.create.${definition.kind}`)}
          {...guardWrite(() => setOpenFood({ id: generateUuid(), definition }))}
        />
      ))}
    </Columns>
  );
  return (
    <Sheet title={t('planEditor.ownFoods.title')} onClose={onClose} footer={footer}>
      {isOffline && <Banner tone="warning" icon="cloud-off-outline" message={t('planEditor.ownFoods.offline')} />}
      <QueryView query={query}>
        {(foods) =>
          foods.length > 0 ? (
            <PagedList items={foods} initialCount={20} renderItem={renderFood} />
          ) : (
            <EmptyState
              icon="chef-hat"
              title={t('planEditor.ownFoods.emptyTitle')}
              message={t('planEditor.ownFoods.emptyMessage')}
            />
          )
        }
      </QueryView>
      {openFood && renderForm(openFood)}
    </Sheet>
  );
}
