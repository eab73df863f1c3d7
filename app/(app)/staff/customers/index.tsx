import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerListItem } from '@/components/customers/CustomerListItem';
import { CustomerSheet } from '@/components/customers/CustomerSheet';
import { NavigationHeader } from '@/components/navigation';
import { Button, EmptyState, PagedList, Screen, SearchField, Stack } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useCustomerList } from '@/hooks/customers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 60;

export default function CustomersRoute() {
  const { t } = useTranslation('customers');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const customers = useCustomerList(useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS));
  return (
    <Screen
      header={<NavigationHeader title={t('title')} fallbackHref="/staff" />}
      footer={
        <Button label={t('add')} icon="person-add-outline" onPress={() => setIsAdding(true)} />
      }
    >
      <Stack style={{ paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm }}>
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </Stack>
      <PagedList
        query={customers}
        data={customers.data}
        gap="sm"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CustomerListItem customer={item} />}
        empty={<EmptyState picture="search" message={t('noMatch')} />}
      />
      {isAdding && (
        <CustomerSheet searchText={searchText.trim()} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
