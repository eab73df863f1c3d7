import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DogAvatar,
  EmptyState,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  SearchField,
  Sheet,
} from '@/components/ui';
import { sizes } from '@/design';
import { isCatalogueName, searchBreeds } from '@/domain/breeds';
import { useBreedList } from '@/hooks/breeds';
import { useLanguage } from '@/i18n/useLanguage';

const MAX_BREED_LENGTH = 40;
/** Drawing a portrait for every breed would delay the opening of the sheet. */
const PORTRAIT_ROW_COUNT = 20;

interface BreedPickerSheetProps {
  visible: boolean;
  /** The current breed code or free text. */
  value?: string;
  onSelect: (breed: string) => void;
  onClose: () => void;
}

export function BreedPickerSheet({ visible, ...props }: BreedPickerSheetProps) {
  return visible ? <OpenBreedPickerSheet {...props} /> : null;
}

function OpenBreedPickerSheet(props: Omit<BreedPickerSheetProps, 'visible'>) {
  const { value, onSelect, onClose } = props;
  const { t } = useTranslation('dogs');
  const language = useLanguage();
  const query = useBreedList();
  const [searchText, setSearchText] = useState('');
  const freeText = searchText.trim();
  const matches = searchBreeds(query.data ?? [], freeText);
  const offersFreeText = freeText !== '' && !isCatalogueName(matches, freeText);

  function selectBreed(breed: string) {
    onClose();
    onSelect(breed);
  }

  return (
    <Sheet
      visible
      fullHeight
      title={t('form.breed')}
      onClose={onClose}
      header={
        <SearchField
          label={t('breedPicker.search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_BREED_LENGTH}
        />
      }
    >
      <QueryView query={query} compact>
        {() =>
          matches.length > 0 ? (
            <ListCard>
              {matches.map((breed, index) => (
                <ListRow
                  key={breed.code}
                  title={breed.names[language]}
                  leading={
                    index < PORTRAIT_ROW_COUNT ? (
                      <DogAvatar dog={breed} size={sizes.avatarSmall} />
                    ) : (
                      <IconTile icon="paw" tone="neutral" size={sizes.avatarSmall} />
                    )
                  }
                  trailing={breed.code === value && <Icon name="checkmark" color="primary" />}
                  onPress={() => selectBreed(breed.code)}
                />
              ))}
            </ListCard>
          ) : (
            <EmptyState compact picture="search" message={t('breedPicker.noMatch')} />
          )
        }
      </QueryView>
      {offersFreeText && (
        <ListCard>
          <ListRow
            title={t('breedPicker.useText', { text: freeText })}
            leading={<IconTile icon="create-outline" size={sizes.avatarSmall} />}
            onPress={() => selectBreed(freeText)}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
