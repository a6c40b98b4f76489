import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import type { ClaimKey } from '@/hooks/server/use-write';
import { ApiError, messageOf } from '@/lib/api/api-error';
import { changedFields } from '@/lib/changed-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useFormDraft } from './use-form-draft';

interface Saving<Parsed> {
  /** An edit sends only these, so that it undoes nobody else's. */
  changes: Partial<Parsed>;
  /** A create hands this to its write. */
  claimKey: ClaimKey;
}

interface EditorOptions<Values extends FieldValues, Parsed, Saved> {
  schema: z.ZodType<Parsed, Values>;
  defaults: DefaultValues<NoInfer<Values>>;
  /** Keeps unsaved changes on the phone under this name, in case the app is closed. */
  draftName?: string;
  save(fields: Parsed, saving: Saving<Parsed>): Promise<Saved>;
  /** Goes back unless told otherwise. */
  onSaved?(saved: Saved): void;
}

export interface EditorStatus {
  /** Why the last save did not go through. */
  problem: string | null;
  /** How many saves have been tried to their end. */
  submitCount: number;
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
  const { isDirty, submitCount, errors } = useFormState({ control: form.control });
  const liftGuard = useDiscardGuard(isDirty || draft.restored !== undefined, draft.drop);
  const [failure, setFailure] = useState<string | null>(null);
  const hasMarkedFields = submitCount > 0 && Object.keys(errors).length > 0;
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
    if (!(error instanceof ApiError)) return;
    // Any other refusal leaves open whether an earlier try went through, so the key stays.
    if (error.code === 'already_saved') draft.forgetKey();
    for (const [name, message] of Object.entries(error.fields)) {
      form.setError(name as Path<Values>, { message });
    }
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    const claimKey: ClaimKey = () => draft.claimKey(form.getValues());
    await form.handleSubmit((fields) =>
      save(fields, { changes: changedFields(asOpened, fields), claimKey }).then(
        finish,
        showFailure,
      ),
    )();
  }

  function leave(): void {
    draft.drop();
    liftGuard();
    stack.goBack();
  }

  return { form, problem, submitCount, submit, leave };
}
