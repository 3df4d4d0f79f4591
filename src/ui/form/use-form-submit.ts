import { useEffect, useRef, useState } from 'react';
import type { Control, FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from './use-discard-guard';

/** Leaves a form whose values are saved. */
export type LeaveForm = () => void;

export interface FormSubmission {
  submitForm: () => void;
  /** Leaves without saving and without asking, as after a delete. */
  closeForm: (leaveForm: LeaveForm) => void;
  /** For `useFormState`, which renders its own component instead of the whole form. */
  control: Control;
  /** What the last save threw, or null. */
  failure: unknown;
}

/**
 * Validates and saves once, however often `submitForm` is called, and guards unsaved input.
 * `save` returns how to leave the form, or null to stay on it. Set `hasUnsavedDraft` if the
 * form opens with input from another screen.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<LeaveForm | null>,
  { hasUnsavedDraft = false } = {},
): FormSubmission {
  // A ref, because a second tap can arrive before React renders the disabled button.
  const isLocked = useRef(false);
  const [failure, setFailure] = useState<unknown>(null);
  const [leaveForm, setLeaveForm] = useState<LeaveForm | null>(null);
  const { isDirty } = form.formState;

  // Leaving waits for a render, so that the guard is off by then.
  useDiscardGuard((isDirty || hasUnsavedDraft) && leaveForm === null);
  useEffect(() => leaveForm?.(), [leaveForm]);

  const closeForm = (navigate: LeaveForm): void => setLeaveForm(() => navigate);
  const releaseLock = (): void => {
    isLocked.current = false;
  };
  const saveValues = async (values: Values): Promise<void> => {
    const navigate = await save(values);
    if (navigate) closeForm(navigate);
    else releaseLock();
  };
  const submitForm = (): void => {
    if (isLocked.current) return;
    isLocked.current = true;
    setFailure(null);
    const validateAndSave = form.handleSubmit(saveValues, releaseLock);
    validateAndSave().catch((error: unknown) => {
      setFailure(error);
      releaseLock();
    });
  };
  return {
    submitForm,
    closeForm,
    control: form.control as Control,
    failure,
  };
}
