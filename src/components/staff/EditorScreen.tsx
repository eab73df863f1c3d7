import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, useGoBack } from '@/components/navigation';
import {
  Button,
  FormScreen,
  QueryView,
  ScrollScreen,
  SkeletonForm,
  showToast,
  useDiscardGuard,
  type QueryState,
} from '@/components/ui';
import { applyFieldErrors } from '@/validation/fieldErrors';

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data> & { isFetchedAfterMount: boolean };
  children: (data: Data) => ReactNode;
}

/** Waits for fresh data, so that a save does not overwrite newer values with cached ones. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  const isRefreshing = query.isFetching && !query.isFetchedAfterMount;
  if (query.data !== undefined && !isRefreshing) return children(query.data);
  return (
    <ScrollScreen header={<NavigationHeader title={title} fallbackHref="/staff/menu" />}>
      <QueryView query={{ ...query, data: undefined }} skeleton={<SkeletonForm />}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}

interface EditorScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** A mutation's `mutateAsync`, which shows its own error toast. */
  onSave: (values: Output) => Promise<unknown>;
  /** Resolves to false to keep the form open without saving. */
  confirmSave?: (values: Output) => Promise<boolean>;
  /** Renders a header control. `close` leaves the screen without the discard question. */
  renderTrailing?: (close: () => void) => ReactNode;
}

/** A form screen that saves through `onSave`, shows its field errors and then goes back. */
export function EditorScreen<Values extends FieldValues, Output>(
  props: EditorScreenProps<Values, Output>,
) {
  const { title, form, onSave, confirmSave, renderTrailing, children } = props;
  const { t } = useTranslation();
  const goBack = useGoBack('/staff/menu');
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function close() {
    releaseGuard();
    goBack();
  }

  const submit = form.handleSubmit(async (values) => {
    if (confirmSave && !(await confirmSave(values))) return;
    try {
      await onSave(values);
      showToast(t('saved'));
      close();
    } catch (error) {
      applyFieldErrors(error, form.setError);
    }
  });

  return (
    <FormScreen
      header={
        <NavigationHeader
          title={title}
          fallbackHref="/staff/menu"
          trailing={renderTrailing?.(close)}
        />
      }
      footer={
        <Button label={t('actions.save')} loading={form.formState.isSubmitting} onPress={submit} />
      }
    >
      {children}
    </FormScreen>
  );
}
