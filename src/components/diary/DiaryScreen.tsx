import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/navigation';
import { DogSwitcher, Notice, Screen, SegmentedControl, Stack } from '@/components/ui';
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
  /** The route names a dog that the user no longer has, so `dog` is another one. */
  isFallback: boolean;
}

/** The dog and the sub-tab are route parameters, so that a notification can select them. */
export function DiaryScreen({ dogs, dog, sectionName, isFallback }: DiaryScreenProps) {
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
      <Stack style={styles.sectionTabs}>
        {isFallback && (
          <Notice
            tone="warning"
            message={t('dogUnavailable', { name: dog.name })}
            action={{
              label: t('refusal.dismiss'),
              onPress: () => router.setParams({ dogId: dog.id }),
            }}
          />
        )}
        <SegmentedControl
          options={SECTIONS.map(({ name }) => ({ value: name, label: t(`sections.${name}`) }))}
          value={section.name}
          onChange={(name) => router.setParams({ section: name })}
        />
      </Stack>
      <section.Content key={dog.id} dog={dog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTabs: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
