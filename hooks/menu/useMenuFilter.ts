import { useMemo, useState } from 'react';

import { pickDietaryTags, type MenuFilter } from '@/domain/menu/browsing';
import type { DietaryTag } from '@/domain/menu/types';
import { useMember } from '@/hooks/common/useSession';

/** The tag filters start from the member's dietary preferences, and restart when those change. */
function useTagFilters() {
  const preferencesKey = pickDietaryTags(useMember()?.dietaryPrefs ?? []).join();
  const [override, setOverride] = useState<{ preferencesKey: string; tags: DietaryTag[] }>();
  const tags = useMemo(
    () =>
      override?.preferencesKey === preferencesKey
        ? override.tags
        : pickDietaryTags(preferencesKey.split(',')),
    [override, preferencesKey],
  );
  return {
    tags,
    setTags: (newTags: DietaryTag[]) => setOverride({ preferencesKey, tags: newTags }),
  };
}

export function useMenuFilter(categories: string[]) {
  const [query, setQuery] = useState('');
  const [chosenCategory, setCategory] = useState<string>();
  const { tags, setTags } = useTagFilters();
  // A category disappears when its last item goes out of season.
  const category = categories.find((name) => name === chosenCategory);
  const filter: MenuFilter = useMemo(() => ({ query, tags, category }), [query, tags, category]);

  return {
    filter,
    setCategory,
    /** A search covers every category. */
    search(text: string) {
      setQuery(text);
      setCategory(undefined);
    },
    toggleTag(tag: DietaryTag) {
      setTags(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
    },
    clearFilter() {
      setQuery('');
      setCategory(undefined);
      setTags([]);
    },
  };
}
