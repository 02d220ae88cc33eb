import type { Serving } from '@mesura/domain/diary';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../auth/useAccount';
import { storageKeys } from '../constants/storageKeys';
import { useServices } from '../platform/useServices';

const NO_FAVOURITES: Serving[] = [];

/** The patient's favourite foods, which stay on the device. */
export function useFavouriteServings() {
  const { deviceStorage } = useServices();
  const key = storageKeys.getFavouriteFoodsKey(useAccount().user.id);
  const { data, refetch } = useQuery({ queryKey: [key], queryFn: readFavourites, persister: undefined });

  async function readFavourites(): Promise<Serving[]> {
    return JSON.parse((await deviceStorage.getItem(key)) ?? '[]') as Serving[];
  }

  async function setIsFavourite(serving: Serving, isFavourite: boolean) {
    const otherFavourites = (await readFavourites()).filter(({ food }) => food.id !== serving.food.id);
    await deviceStorage.setItem(key, JSON.stringify(isFavourite ? [serving, ...otherFavourites] : otherFavourites));
    await refetch();
  }

  return { favourites: data ?? NO_FAVOURITES, setIsFavourite };
}
