import { useServices } from '../contexts/DependenciesContext';
import { useRefetchAfter, useStoredQuery } from './useStoredData';

export const useCaseFile = (matterId) => {
  const { caseFileRepository } = useServices();
  return useStoredQuery({
    queryKey: ['caseFile', matterId],
    tables: ['charges', 'bailInfo', 'contacts', 'matterNotes'],
    queryFn: () => caseFileRepository.getCaseFile(matterId),
  });
};

export const useCaseFileMutations = (matterId) => {
  const { caseFileRepository: repository, bailService } = useServices();
  const refetchAfter = useRefetchAfter();

  return {
    saveCharge: (charge) =>
      refetchAfter(repository.saveCharge({ ...charge, matterId }), ['charges']),
    reorderCharges: (orderedIds) =>
      refetchAfter(repository.reorderCharges(orderedIds), ['charges']),
    deleteCharge: (chargeId) => refetchAfter(repository.deleteCharge(chargeId), ['charges']),
    saveBail: (bail) => refetchAfter(bailService.saveBail({ ...bail, matterId }), ['bailInfo']),
    saveContact: (contact) =>
      refetchAfter(repository.saveContact({ ...contact, matterId }), ['contacts']),
    deleteContact: (contactId) => refetchAfter(repository.deleteContact(contactId), ['contacts']),
    saveNotes: (changes) => refetchAfter(repository.saveNotes(matterId, changes), ['matterNotes']),
  };
};
