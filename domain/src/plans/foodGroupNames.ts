import type { FoodGroup } from '../foods';
import type { LocalizedText } from '../language';

export const FOOD_GROUP_NAMES: Record<FoodGroup, LocalizedText> = {
  fruit: { en: 'Fruit', es: 'Frutas' },
  vegetables: { en: 'Vegetables', es: 'Verduras' },
  starches: { en: 'Rice, pasta and potatoes', es: 'Arroz, pasta y tubérculos' },
  bread: { en: 'Bread', es: 'Pan' },
  cereals: { en: 'Cereals', es: 'Cereales' },
  legumes: { en: 'Legumes', es: 'Legumbres' },
  meat: { en: 'Meat', es: 'Carnes' },
  fish: { en: 'Fish and seafood', es: 'Pescados y mariscos' },
  eggs: { en: 'Eggs', es: 'Huevos' },
  milk: { en: 'Milk and yogurt', es: 'Leche y yogur' },
  cheese: { en: 'Cheese', es: 'Quesos' },
  nuts: { en: 'Nuts and seeds', es: 'Frutos secos y semillas' },
  fats: { en: 'Oils and fats', es: 'Aceites y grasas' },
  sweets: { en: 'Sweets', es: 'Dulces' },
  snacks: { en: 'Savoury snacks', es: 'Aperitivos' },
  condiments: { en: 'Condiments', es: 'Condimentos' },
  drinks: { en: 'Drinks', es: 'Bebidas' },
  alcohol: { en: 'Alcohol', es: 'Alcohol' },
  soups: { en: 'Soups', es: 'Sopas' },
  dishes: { en: 'Dishes', es: 'Platos' },
  other: { en: 'Other', es: 'Otros' },
};
