import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CartBar } from '@/components/cart/CartBar';
import { BrandHeader } from '@/components/common/BrandHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { CategoryTabs } from '@/components/menu/CategoryTabs';
import { MenuList } from '@/components/menu/MenuList';
import { MenuSkeleton } from '@/components/menu/MenuSkeleton';
import { StoreSelector } from '@/components/menu/StoreSelector';
import { listCategories } from '@/domain/menu/browsing';
import { useMenuFilter } from '@/hooks/menu/useMenuFilter';
import { useOfferedItems } from '@/hooks/menu/useOfferedItems';

export function MenuScreen() {
  const { t } = useTranslation();
  const { items, hasFailed, isOffline, retry } = useOfferedItems();
  const categories = useMemo(() => listCategories(items ?? []), [items]);
  const { filter, search, setCategory, toggleTag, clearFilter } = useMenuFilter(categories);

  const header = (
    <BrandHeader>
      <StoreSelector />
      <SearchField value={filter.query} onChangeText={search} placeholder={t('menu.search')} />
    </BrandHeader>
  );

  function renderBody() {
    if (hasFailed)
      return <ErrorState title={t('menu.loadFailed')} isOffline={isOffline} onRetry={retry} />;
    if (!items) return <MenuSkeleton />;
    if (items.length === 0) {
      return (
        <EmptyState
          illustration="fruitGroup"
          title={t('menu.empty.title')}
          message={t('menu.empty.message')}
          actionLabel={t('common.retry')}
          onActionPress={retry}
        />
      );
    }
    return (
      <>
        <CategoryTabs
          categories={categories}
          selectedCategory={filter.category}
          onSelect={setCategory}
        />
        <MenuList
          items={items}
          filter={filter}
          onToggleTag={toggleTag}
          onClearFilter={clearFilter}
        />
      </>
    );
  }

  const isMessageShown = hasFailed || items?.length === 0;
  return (
    <Screen
      header={header}
      body={isMessageShown ? 'scroll' : 'fixed'}
      statusBarStyle="light"
      overlay={<CartBar />}
    >
      {renderBody()}
    </Screen>
  );
}
