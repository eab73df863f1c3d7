import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, confirmAction, IconButton, type SheetAction } from '@/components/ui';
import { showToast, spacing } from '@/design';
import { useCurrentUser, useIsStaff } from '@/hooks/currentUser';
import { useSetUserBlocked, type ContentReference } from '@/hooks/moderation';
import type { Author } from '@/network/generated';

import { ReportSheet } from './ReportSheet';
import { useDeletePrompt } from './useDeletePrompt';

interface ContentMenuProps {
  content: ContentReference;
  author: Author;
  onEdit: () => void;
  /** Called when the content was deleted or its author blocked. */
  onRemoved?: () => void;
}

/** The overflow menu of a post or comment. Give it a `key`, as list rows are recycled. */
export function ContentMenu({ content, author, onEdit, onRemoved }: ContentMenuProps) {
  const { t } = useTranslation(['community', 'common']);
  const isAuthor = useCurrentUser().id === author.id;
  const isStaff = useIsStaff();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report'>();
  const { promptDelete, isDeleting } = useDeletePrompt(content, onRemoved);
  const setBlocked = useSetUserBlocked(author.id);
  const name = author.displayName;

  async function promptBlock() {
    const isConfirmed = await confirmAction({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setBlocked.mutate(true, {
      onSuccess: () => {
        showToast(t('block.done', { name }));
        onRemoved?.();
      },
    });
  }

  const actions: (SheetAction | false)[] = [
    isAuthor && { icon: 'create-outline', label: t('common:actions.edit'), onPress: onEdit },
    !isAuthor && {
      icon: 'flag-outline',
      label: t('report.action'),
      onPress: () => setOpenSheet('report'),
    },
    !(isAuthor || author.isStaff) && {
      icon: 'ban-outline',
      label: t('block.action', { name }),
      isDestructive: true,
      onPress: promptBlock,
    },
    (isAuthor || isStaff) && {
      icon: 'trash-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: promptDelete,
    },
  ];

  const title = t(`menu.${content.kind}`, { name });
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <View style={styles.menu}>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t('menu.label', { title })}
        loading={isDeleting || setBlocked.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={title}
        actions={actions.filter((action) => action !== false)}
        onClose={closeSheet}
      />
      {openSheet === 'report' && <ReportSheet content={content} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -spacing.sm } });
