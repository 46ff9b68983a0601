import { useServices } from '../contexts/DependenciesContext';
import { useStoredQuery } from './useStoredData';

const useMonthRecords = (isoMonth) => {
  const { calendarRepository } = useServices();
  return useStoredQuery({
    queryKey: ['monthRecords', isoMonth],
    tables: ['matters', 'hearings', 'bailInfo', 'prepItems'],
    queryFn: () => calendarRepository.listMonthRecords(isoMonth),
  });
};

export default useMonthRecords;
