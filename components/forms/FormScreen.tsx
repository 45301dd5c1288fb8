import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type Path, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode, RequestError } from '@/api/requestError';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsUploading } from '@/services/media';
import { type Confirmation, requestConfirmation } from '@/store/confirmation';
import { FormScrollView } from './FormScrollView';

const STALE_EDIT_MESSAGE =
  'Someone else edited this while you had it open. What you typed is still here; saving again replaces their edit.';

interface Deletion extends Pick<Confirmation, 'title' | 'message' | 'cancelLabel'> {
  label: string;
  onDelete(): Promise<unknown>;
  /** Defaults to going back. */
  onDeleted?(): void;
}

interface FormScreenProps<Values extends FieldValues, Output, Result> extends Omit<
  ScreenProps,
  'footer'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** The version of the record being edited. `onSubmit` gets the one that the form opened with. */
  version?: number;
  /** Asked once the values are valid; declining submits nothing. */
  getConfirmation?(values: Output): Confirmation | undefined;
  onSubmit(values: Output, version: number | undefined): Promise<Result>;
  /** Defaults to going back. */
  onSubmitted?(result: Result): void;
  deletion?: Deletion;
}

/** Copies the server's field errors to the form. One that names no form field is left to the footer. */
function applyFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const fieldErrors = error instanceof RequestError ? error.problem?.fieldErrors : undefined;
  for (const { path, message } of fieldErrors ?? []) {
    const name = path as Path<Values>;
    if (form.getValues(name) !== undefined) form.setError(name, { message: `This ${message}.` });
  }
}

/** Asks before leaving while `hasUnsavedChanges`. */
function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}

/** The frame of every form: it keeps values on failure, shows the error and guards against loss. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  submitLabel = 'Save',
  version,
  getConfirmation,
  onSubmit,
  onSubmitted,
  deletion,
  children,
  ...screenProps
}: PropsWithChildren<FormScreenProps<Values, Output, Result>>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const { isDirty, isSubmitting, submitCount, errors } = useFormState({ control: form.control });
  const [baseVersion, setBaseVersion] = useState(version);
  const [requestError, setRequestError] = useState<unknown>();
  const [isDeleting, setIsDeleting] = useState(false);
  const [completion, setCompletion] = useState<{ leaveScreen(): void }>();

  // Leaving waits for the render in which the guard is off.
  useDiscardGuard((isDirty || isUploading) && !completion);
  const leaveScreen = useEffectEvent(() => completion?.leaveScreen());
  useEffect(() => {
    leaveScreen();
  }, [completion]);

  const submitForm = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    const confirmation = getConfirmation?.(values);
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    setRequestError(undefined);
    try {
      const result = await onSubmit(values, baseVersion);
      setCompletion({ leaveScreen: () => (onSubmitted ?? navigation.goBack)(result) });
    } catch (error) {
      setRequestError(error);
      applyFieldErrors(form, error);
      if (hasErrorCode(error, 'stale_version')) setBaseVersion(undefined);
    }
  });

  async function confirmDeletion({ label, onDelete, onDeleted, ...texts }: Deletion) {
    if (!(await requestConfirmation({ ...texts, confirmLabel: label, isDestructive: true })))
      return;
    setIsDeleting(true);
    try {
      await onDelete();
      setCompletion({ leaveScreen: onDeleted ?? navigation.goBack });
    } catch (error) {
      setRequestError(error);
      setIsDeleting(false);
    }
  }

  function getFooterMessage(): string | undefined {
    if (Object.keys(errors).length > 0) return 'Check the highlighted fields.';
    if (hasErrorCode(requestError, 'stale_version')) return STALE_EDIT_MESSAGE;
    return requestError ? getErrorMessage(requestError) : undefined;
  }

  const footerMessage = getFooterMessage();
  const footer = (
    <>
      {footerMessage && <Notice tone="error" message={footerMessage} />}
      <AppButton
        size="large"
        label={isOnline ? submitLabel : 'Connect to continue'}
        isPending={isSubmitting}
        isDisabled={!isOnline || isUploading || isDeleting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <FormScrollView submitCount={submitCount}>
        {children}
        {deletion && (
          <AppButton
            variant="destructive"
            icon="trash-outline"
            label={deletion.label}
            isPending={isDeleting}
            isDisabled={!isOnline || isSubmitting}
            onPress={() => confirmDeletion(deletion)}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
