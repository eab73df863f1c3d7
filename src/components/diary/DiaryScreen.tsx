import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation';
import { DogSwitcher, Screen, SegmentedControl } from '@/components/ui';
import { sizes, spacing } from '@/design';
import type { DogResponse } from '@/network/generated';

import { DdaySection } from './DdaySection';
import { HealthSection } from './HealthSection';
import { ReminderSection } from './ReminderSection';
import { WeightSection } from './WeightSection';

const SECTIONS = [
  { name: 'ddays', Content: DdaySection },
  { name: 'reminders', Content: ReminderSection },
  { name: 'weight', Content: WeightSection },
  { name: 'health', Content: HealthSection },
] as const;

interface DiaryScreenProps {
  dogs: DogResponse[];
  dog: DogResponse;
  sectionName?: string;
}

/** The dog and the sub-tab are route parameters, so that a notification can select them. */
export function DiaryScreen({ dogs, dog, sectionName }: DiaryScreenProps) {
  const { t } = useTranslation(['diary', 'common', 'dogs']);
  const router = useRouter();
  const section = SECTIONS.find(({ name }) => name === sectionName) ?? SECTIONS[0];
  return (
    <Screen
      header={
        <TabHeader title={t('common:tabs.diary')}>
          <DogSwitcher
            dogs={dogs}
            selectedId={dog.id}
            onSelect={(dogId) => router.setParams({ dogId })}
            actions={[
              { label: t('dogs:list.title'), icon: 'paw', onPress: () => router.push('/dogs') },
            ]}
          />
        </TabHeader>
      }
    >
      <View style={styles.sectionTabs}>
        <SegmentedControl
          options={SECTIONS.map(({ name }) => ({ value: name, label: t(`sections.${name}`) }))}
          value={section.name}
          onChange={(name) => router.setParams({ section: name })}
        />
      </View>
      <section.Content key={dog.id} dog={dog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTabs: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
