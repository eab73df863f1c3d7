import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepIntroduction } from '@/components/auth/StepIntroduction';
import { EmptyPicture } from '@/components/illustrations';
import {
  Button,
  Checkbox,
  FieldError,
  IconButton,
  ListCard,
  Row,
  ScrollScreen,
  Stack,
} from '@/components/ui';
import { sizes } from '@/design';
import { useRecordConsents } from '@/hooks/currentUser';
import type { ConsentType } from '@/network/generated';

const REQUIRED_CONSENTS = ['terms', 'privacy', 'age'] as const;

export function ConsentStep({ header }: { header: ReactNode }) {
  const { t } = useTranslation(['auth', 'legal']);
  const router = useRouter();
  const recordConsents = useRecordConsents();
  const [grantedTypes, setGrantedTypes] = useState<ConsentType[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isComplete = REQUIRED_CONSENTS.every((type) => grantedTypes.includes(type));

  function bindCheckbox(...types: ConsentType[]) {
    const otherTypes = grantedTypes.filter((grantedType) => !types.includes(grantedType));
    return {
      value: types.every((type) => grantedTypes.includes(type)),
      onChange: (isGranted: boolean) =>
        setGrantedTypes(isGranted ? [...otherTypes, ...types] : otherTypes),
    };
  }

  function submitConsents(): void {
    setWasSubmitted(true);
    if (isComplete) recordConsents.mutate(grantedTypes);
  }

  const footer = (
    <>
      {wasSubmitted && !isComplete && <FieldError message={t('consents.missing')} />}
      <Button
        label={t('consents.submit')}
        loading={recordConsents.isPending}
        onPress={submitConsents}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <StepIntroduction
        picture={<EmptyPicture name="diary" size={sizes.avatarLarge} />}
        title={t('consents.title')}
        subtitle={t('consents.subtitle')}
      />
      <ListCard>
        <Checkbox label={t('consents.allRequired')} {...bindCheckbox(...REQUIRED_CONSENTS)} />
        {REQUIRED_CONSENTS.map((type) => (
          <Row key={type}>
            <Stack flex>
              <Checkbox
                label={t(`consents.${type}`)}
                description={t('consents.required')}
                {...bindCheckbox(type)}
              />
            </Stack>
            {type !== 'age' && (
              <IconButton
                icon="document-text-outline"
                variant="tinted"
                label={t('consents.read', { title: t(`legal:${type}.title`) })}
                onPress={() => router.push(`/legal/${type}`)}
              />
            )}
          </Row>
        ))}
      </ListCard>
      <ListCard>
        <Checkbox
          label={t('consents.crashReports')}
          description={t('consents.optional')}
          {...bindCheckbox('crash_reports')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
