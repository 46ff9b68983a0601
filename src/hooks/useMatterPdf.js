import { useServices } from '../contexts/DependenciesContext';
import useAction from './useAction';
import useSingleFlight from './useSingleFlight';
import { useStoredQuery } from './useStoredData';

const FAILURE_MESSAGE = "Couldn't make the court pack.";

export const useMatterPdfContent = (matterId) => {
  const { matterPdfService } = useServices();
  return useStoredQuery({
    queryKey: ['matterPdf', matterId],
    tables: [
      'matters',
      'hearings',
      'charges',
      'bailInfo',
      'contacts',
      'matterNotes',
      'prepItems',
      'scripts',
    ],
    queryFn: () => matterPdfService.loadContent(matterId),
  });
};

export const useMatterPdfActions = (content, sectionKeys) => {
  const { matterPdfService } = useServices();
  const [printPdf, isPrinting] = useSingleFlight(
    useAction(() => matterPdfService.printPdf(content, sectionKeys), FAILURE_MESSAGE),
  );
  const [sharePdf, isSharing] = useSingleFlight(
    useAction(() => matterPdfService.sharePdf(content, sectionKeys), FAILURE_MESSAGE),
  );
  return { printPdf, isPrinting, sharePdf, isSharing };
};
