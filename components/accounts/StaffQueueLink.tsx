import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useStoreById } from '@/hooks/common/useCatalog';

export function StaffQueueLink({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreById(storeId);
  return (
    <Card padding={0}>
      <ListRow
        icon="storefront"
        iconTone="inverse"
        title={t('staff.openQueue')}
        subtitle={store?.name}
        onPress={() => navigation.navigate('StaffQueue')}
      />
    </Card>
  );
}
