import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDependencies } from '../../context';

/**
 * `useForm` whose values are saved as the draft `draftName` on every change, so that leaving the
 * screen or a restart loses nothing. Call `discardDraft` after a successful submit.
 */
export function useDraftForm(draftName, defaultValues) {
  const { drafts } = useDependencies().stores;
  const [initialValues] = useState(() => ({
    ...defaultValues,
    ...drafts.getState().draftsByName[draftName],
  }));
  const form = useForm({ defaultValues: initialValues });
  const { subscribe, reset } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.getState().saveDraft(draftName, { ...values }),
      }),
    [subscribe, drafts, draftName],
  );

  function discardDraft() {
    reset(defaultValues);
    drafts.getState().removeDraft(draftName);
  }

  return { ...form, discardDraft };
}
