import { useTranslation } from 'react-i18next';

/** Returns a function that translates a standard category, and keeps any other as written. */
export function useCategoryLabel(): (category: string) => string {
  const { t } = useTranslation();
  const labels: Record<string, string> = t('menu.categories', { returnObjects: true });
  return (category) => labels[category] ?? category;
}
