import { useMemo } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useTransitionTime } from '../contexts/TimeContext';
import { groupMatters } from '../domain/overview';
import { useRefetchAfter, useStoredQuery } from './useStoredData';

/** Loads `{ matters, hearings }`: every matter, with the hearings that Home needs. */
export const useOverview = () => {
  const { clock } = useAdapters();
  const { matterRepository, hearingRepository } = useServices();
  return useStoredQuery({
    queryKey: ['overview'],
    tables: ['matters', 'hearings'],
    queryFn: async () => {
      const [matters, hearings] = await Promise.all([
        matterRepository.listMatters(),
        hearingRepository.listCurrentHearings(clock.getNow()),
      ]);
      return { matters, hearings };
    },
  });
};

/** Groups the data of useOverview, and regroups when a hearing changes state. */
export const useMatterGroups = (overview) => {
  const now = useTransitionTime(overview.hearings);
  return useMemo(() => groupMatters(overview, now), [overview, now]);
};

/** Loads a matter with all of its `hearings`, or null if it has been deleted. */
export const useMatter = (matterId) => {
  const { matterRepository, hearingRepository } = useServices();
  return useStoredQuery({
    queryKey: ['matter', matterId],
    tables: ['matters', 'hearings'],
    queryFn: async () => {
      const [matter, hearings] = await Promise.all([
        matterRepository.getMatter(matterId),
        hearingRepository.listHearings(matterId),
      ]);
      return matter && { ...matter, hearings };
    },
  });
};

export const useMatterSummary = (matterId) => {
  const { matterRepository } = useServices();
  return useStoredQuery({
    queryKey: ['matterSummary', matterId],
    tables: ['charges', 'bailInfo', 'contacts', 'matterNotes', 'prepItems', 'scripts', 'documents'],
    queryFn: () => matterRepository.getMatterSummary(matterId),
  });
};

export const useMatterMutations = () => {
  const { matterService } = useServices();
  const refetchAfter = useRefetchAfter();
  const tables = ['matters', 'hearings'];

  return {
    createMatter: (input) => refetchAfter(matterService.createMatter(input), tables),
    updateMatter: (input) => refetchAfter(matterService.updateMatter(input), tables),
    archiveMatter: (matterId) => refetchAfter(matterService.archiveMatter(matterId), tables),
    unarchiveMatter: (matterId) => refetchAfter(matterService.unarchiveMatter(matterId), tables),
    deleteMatter: (matterId) => refetchAfter(matterService.deleteMatter(matterId), tables),
  };
};
