import { useMutation, useMutationState } from '@tanstack/react-query';

/** Choices that save as they are made, one after another. Each shows at once, and springs back if it is refused. */
export function useSavedChoices(name, saved, save) {
  const mutationKey = [name];
  const { mutate } = useMutation({ mutationKey, scope: { id: name }, mutationFn: save });
  const unsaved = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return { values: Object.assign({}, saved, ...unsaved), change: mutate };
}
