import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { ApiError, messageOf } from '@/lib/api/api-error';
import { changedFields } from '@/lib/changed-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useFormDraft } from './use-form-draft';

interface EditorOptions<Values extends FieldValues, Parsed, Saved> {
  schema: z.ZodType<Parsed, Values>;
  defaults: DefaultValues<NoInfer<Values>>;
  /** Keeps unsaved changes on the phone under this name, in case the app is closed. */
  draftName?: string;
  /** An edit sends only `changes`, so that it undoes nobody else's. */
  save(fields: Parsed, changes: Partial<Parsed>): Promise<Saved>;
  /** Goes back unless told otherwise. */
  onSaved?(saved: Saved): void;
}

export interface EditorStatus {
  /** Why the last save did not go through. */
  problem: string | null;
  submit(): Promise<void>;
}

export interface Editor<Values extends FieldValues, Parsed = Values> extends EditorStatus {
  form: UseFormReturn<Values, unknown, Parsed>;
  /** Goes back without asking about changes, as after deleting the record. */
  leave(): void;
}

/** A form that checks with the contract's schema, and keeps what was typed when a save fails. */
export function useEditor<Values extends FieldValues, Parsed extends object, Saved>({
  schema,
  defaults,
  draftName,
  save,
  onSaved,
}: EditorOptions<Values, Parsed, Saved>): Editor<Values, Parsed> {
  const { t } = useTranslation();
  const stack = useStack();
  const { toast } = useOverlays();
  const [asOpened] = useState(() => schema.safeParse(defaults).data ?? {});
  const draft = useFormDraft(draftName, defaults);
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaults, ...draft.restored },
  });
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const liftGuard = useDiscardGuard(isDirty || draft.restored !== undefined, draft.drop);
  const [failure, setFailure] = useState<string | null>(null);
  const hasMarkedFields = isSubmitted && Object.keys(errors).length > 0;
  const problem = failure ?? (hasMarkedFields ? t('common.errors.fields') : null);

  const startDraft = useEffectEvent(() => {
    if (draft.restored) toast(t('common.draftRestored'));
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.keep(values),
    });
  });
  useEffect(() => startDraft(), []);

  function finish(saved: Saved): void {
    draft.drop();
    liftGuard();
    if (onSaved) onSaved(saved);
    else stack.goBack();
  }

  function showFailure(error: unknown): void {
    setFailure(messageOf(error));
    const fields = error instanceof ApiError ? error.fields : {};
    for (const [name, message] of Object.entries(fields)) {
      form.setError(name as Path<Values>, { message });
    }
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    await form.handleSubmit((fields) =>
      save(fields, changedFields(asOpened, fields)).then(finish, showFailure),
    )();
  }

  function leave(): void {
    draft.drop();
    liftGuard();
    stack.goBack();
  }

  return { form, problem, submit, leave };
}
