import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useAddStaffMember } from '@/hooks/staffMembers';
import { staffMemberSchema } from '@/validation/staff';

import { EditorSheet } from './EditorSheet';

export function StaffMemberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['staff', 'common']);
  const addStaffMember = useAddStaffMember();
  const form = useForm({
    resolver: zodResolver(staffMemberSchema),
    defaultValues: { identifier: '' },
  });
  return (
    <EditorSheet
      title={t('team.add')}
      form={form}
      onSave={addStaffMember.mutateAsync}
      onClose={onClose}
      submitButton={{ label: t('common:actions.add') }}
    >
      <FormTextField
        control={form.control}
        name="identifier"
        label={t('team.identifier')}
        hint={t('team.identifierHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </EditorSheet>
  );
}
