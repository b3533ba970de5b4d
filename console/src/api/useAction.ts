import { useMutation } from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';

/** A call outside react-admin's own. A failure is shown, and an ended sign-in leads back to its page. */
export function useAction<Input = void, Output = unknown>(
  run: (input: Input) => Promise<Output>,
  onSuccess?: (output: Output) => void,
) {
  const notify = useNotify();
  const signOutIfDenied = useLogoutIfAccessDenied();
  return useMutation({
    mutationFn: run,
    onSuccess,
    async onError(error) {
      if (!(await signOutIfDenied(error)))
        notify(error.message, { type: 'error', messageArgs: { _: error.message } });
    },
  });
}
