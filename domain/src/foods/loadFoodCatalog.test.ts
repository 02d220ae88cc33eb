import { expect, test, vi } from 'vitest';
import { createFoodCatalog } from './createFoodCatalog';
import { loadFoodCatalog } from './loadFoodCatalog';

vi.mock('./createFoodCatalog', { spy: true });

test('a failed load can be retried', async () => {
  vi.mocked(createFoodCatalog).mockImplementationOnce(() => {
    throw new Error('Load failed');
  });
  await expect(loadFoodCatalog()).rejects.toThrow('Load failed');

  const catalog = await loadFoodCatalog();
  expect(catalog.findFood('apple').name.en).toBe('Apple');
});

test('every load returns the same catalog', async () => {
  expect(await loadFoodCatalog()).toBe(await loadFoodCatalog());
});
