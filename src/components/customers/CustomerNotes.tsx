import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/staff/DeleteButton';
import { EditorSheet } from '@/components/staff/EditorSheet';
import { Card, FormTextField, InlineNote, Row, Section, Stack, Text } from '@/components/ui';
import { useCreateCustomerNote, useDeleteCustomerNote } from '@/hooks/customers';
import { useFormatters } from '@/i18n/useFormatters';
import type { CustomerDetail } from '@/network/generated';
import { customerNoteSchema } from '@/validation/staff';

export function CustomerNotes({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation('customers', { keyPrefix: 'notes' });
  const { formatDate } = useFormatters();
  const deleteNote = useDeleteCustomerNote();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title={t('title')} action={{ label: t('add'), onPress: () => setIsAdding(true) }}>
      {customer.notes.map(({ id, body, authorName, createdAt }) => (
        <Card key={id} padding="md">
          <Row>
            <Stack gap="xs" flex>
              <Text selectable>{body}</Text>
              <Text variant="caption">
                {[authorName, formatDate(createdAt, 'withYear')].filter(Boolean).join(' · ')}
              </Text>
            </Stack>
            <DeleteButton
              title={t('deleteTitle')}
              message={body}
              loading={deleteNote.isPending && deleteNote.variables === id}
              onDelete={() => deleteNote.mutate(id)}
            />
          </Row>
        </Card>
      ))}
      <InlineNote icon="lock-closed-outline" text={t('hint')} />
      {isAdding && <NoteSheet customerId={customer.id} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

function NoteSheet({ customerId, onClose }: { customerId: string; onClose: () => void }) {
  const { t } = useTranslation('customers', { keyPrefix: 'notes' });
  const createNote = useCreateCustomerNote(customerId);
  const form = useForm({ resolver: zodResolver(customerNoteSchema), defaultValues: { body: '' } });
  return (
    <EditorSheet title={t('add')} form={form} onSave={createNote.mutateAsync} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="body"
        label={t('label')}
        hint={t('hint')}
        multiline
      />
    </EditorSheet>
  );
}
