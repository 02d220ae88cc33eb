import type { Serving } from '@mesura/domain/diary';
import { useEffect, useState } from 'react';
import { useAccount } from '../auth/useAccount';
import { storageKeys } from '../constants/storageKeys';
import type { KeyValueStorage } from '../platform/storage';
import { useServices } from '../platform/useServices';

async function readFavourites(storage: KeyValueStorage, key: string): Promise<Serving[]> {
  return JSON.parse((await storage.getItem(key)) ?? '[]') as Serving[];
}

/** The patient's favourite foods, which stay on the device. */
export function useFavouriteServings() {
  const { deviceStorage } = useServices();
  const key = storageKeys.getFavouriteFoodsKey(useAccount().user.id);
  const [favourites, setFavourites] = useState<Serving[]>([]);

  useEffect(() => {
    readFavourites(deviceStorage, key).then(setFavourites);
  }, [deviceStorage, key]);

  async function setIsFavourite(serving: Serving, isFavourite: boolean) {
    const otherFavourites = (await readFavourites(deviceStorage, key)).filter(
      ({ food }) => food.id !== serving.food.id,
    );
    const nextFavourites = isFavourite ? [serving, ...otherFavourites] : otherFavourites;
    await deviceStorage.setItem(key, JSON.stringify(nextFavourites));
    setFavourites(nextFavourites);
  }

  return { favourites, setIsFavourite };
}
