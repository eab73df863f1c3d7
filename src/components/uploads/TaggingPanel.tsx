import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  InlineNote,
  Notice,
  Row,
  ScrollRow,
  SectionHeader,
  Spinner,
} from '@/components/ui';
import { getTagState } from '@/domain/uploadDraft';
import { getErrorMessage } from '@/network/errorMessage';

import { DogTag } from './DogTag';
import type { UploadDraftController } from './useUploadDraft';

function TargetRow({ controller }: { controller: UploadDraftController }) {
  const { draft, targets, dispatch } = controller;
  const { t } = useTranslation(['media', 'common']);
  if (targets.isPending) return <Spinner />;
  if (!targets.data) {
    const action = { label: t('common:actions.retry'), onPress: () => targets.refetch() };
    return <Notice tone="danger" message={getErrorMessage(targets.error)} action={action} />;
  }
  if (targets.data.length === 0) return <InlineNote icon="paw-outline" text={t('upload.noDogs')} />;
  return (
    <ScrollRow>
      {targets.data.map((target) => (
        <DogTag
          key={target.dog.id}
          target={target}
          state={target.isCheckedIn && getTagState(draft, target.dog.id)}
          onToggle={() => dispatch({ type: 'toggleDog', dogId: target.dog.id })}
        />
      ))}
    </ScrollRow>
  );
}

/** The dogs and the send button, within reach of one thumb. */
export function TaggingPanel({ controller }: { controller: UploadDraftController }) {
  const { draft, files, dispatch, send, isSending } = controller;
  const { t } = useTranslation('media');
  const focusedCount = draft.focusedIds.length;
  const clearFocusAction = {
    label: t('upload.tagAll'),
    onPress: () => dispatch({ type: 'setFocus', fileIds: [] }),
  };

  function getTitle(): string {
    if (files.length === 0) return t('upload.todaysDogs');
    return focusedCount ? t('upload.whoInFocused', { count: focusedCount }) : t('upload.whoInAll');
  }

  return (
    <>
      <SectionHeader title={getTitle()} action={focusedCount ? clearFocusAction : undefined} />
      <TargetRow controller={controller} />
      {files.length > 0 && (
        <Row>
          {focusedCount > 0 && (
            <IconButton
              icon="trash-outline"
              variant="tinted"
              label={t('upload.removeFocused')}
              onPress={() => dispatch({ type: 'removeFocused' })}
            />
          )}
          <Button
            flex
            icon="paper-plane"
            label={t('upload.send', { count: files.length })}
            loading={isSending}
            onPress={send}
          />
        </Row>
      )}
    </>
  );
}
