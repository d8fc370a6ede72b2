import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

/**
 * A write that returns an item of the cached list at `queryKey`. The list
 * shows the item at once, and is fetched again whether or not the write worked.
 */
export function useListMutation<Item extends { id: string }, Variables = void>(
  queryKey: QueryKey,
  mutationFn: (variables: Variables) => Promise<Item>
): UseMutationResult<Item, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(saved) {
      queryClient.setQueryData<Item[]>(queryKey, (items) =>
        items?.some(({ id }) => id === saved.id)
          ? items.map((item) => (item.id === saved.id ? saved : item))
          : items && [saved, ...items]
      );
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
