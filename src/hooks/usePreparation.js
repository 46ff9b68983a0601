import { useQueryClient } from '@tanstack/react-query';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import useAction from './useAction';
import useStableCallback from './useStableCallback';
import { useRefetchAfter, useStoredQuery } from './useStoredData';

const getPrepItemsKey = (matterId) => ['prepItems', matterId];

export const usePrepItems = (matterId) => {
  const { preparationRepository } = useServices();
  return useStoredQuery({
    queryKey: getPrepItemsKey(matterId),
    tables: ['prepItems'],
    queryFn: () => preparationRepository.listPrepItems(matterId),
  });
};

export const useScriptBody = (matterId, queryOptions) => {
  const { preparationRepository } = useServices();
  return useStoredQuery({
    queryKey: ['script', matterId],
    tables: ['scripts'],
    queryFn: () => preparationRepository.getScriptBody(matterId),
    ...queryOptions,
  });
};

export const usePreparationMutations = (matterId) => {
  const { clock } = useAdapters();
  const { preparationRepository: repository, preparationService: service } = useServices();
  const refetchAfter = useRefetchAfter();

  return {
    addPrepItem: (item) =>
      refetchAfter(repository.addPrepItem({ ...item, matterId }), ['prepItems']),
    updatePrepItem: (item, changes) =>
      refetchAfter(service.updatePrepItem(item, changes), ['prepItems']),
    reorderPrepItems: (orderedIds) =>
      refetchAfter(repository.reorderPrepItems(orderedIds), ['prepItems']),
    deletePrepItem: (item) => refetchAfter(service.deletePrepItem(item), ['prepItems']),
    saveScript: (body) =>
      refetchAfter(repository.saveScript({ matterId, body, updatedAt: clock.getNow() }), [
        'scripts',
      ]),
  };
};

/** Returns `togglePrepItem(itemId)`. It updates the cache first, and reverts it if the write fails. */
export const useTogglePrepItem = (matterId) => {
  const queryClient = useQueryClient();
  const { updatePrepItem } = usePreparationMutations(matterId);
  const queryKey = getPrepItemsKey(matterId);

  const setCachedDone = (itemId, done) =>
    queryClient.setQueryData(queryKey, (items) =>
      items?.map((item) => (item.id === itemId ? { ...item, done } : item)),
    );

  const saveDone = useAction(async (item, done) => {
    // A refetch in flight would overwrite the optimistic value.
    queryClient.cancelQueries({ queryKey });
    setCachedDone(item.id, done);
    try {
      await updatePrepItem(item, { done });
    } catch (error) {
      setCachedDone(item.id, item.done);
      throw error;
    }
  });

  // The cache is read because a rendered item is stale during a second quick tap.
  return useStableCallback((itemId) => {
    const item = queryClient.getQueryData(queryKey).find(({ id }) => id === itemId);
    return saveDone(item, !item.done);
  });
};
