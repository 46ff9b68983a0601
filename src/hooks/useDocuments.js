import { useState } from 'react';
import { useServices } from '../contexts/DependenciesContext';
import useAction from './useAction';
import usePickedFiles from './usePickedFiles';
import useSingleFlight from './useSingleFlight';
import { useRefetchAfter, useStoredQuery } from './useStoredData';

export const useDocuments = (matterId) => {
  const { documentService } = useServices();
  return useStoredQuery({
    queryKey: ['documents', matterId],
    tables: ['documents'],
    queryFn: () => documentService.listDocuments(matterId),
  });
};

export const useDocument = (documentId) => {
  const { documentService } = useServices();
  return useStoredQuery({
    queryKey: ['document', documentId],
    tables: ['matters', 'documents'],
    queryFn: () => documentService.getDocument(documentId),
  });
};

export const useDocumentMutations = () => {
  const { documentService: service, documentRepository: repository, logService } = useServices();
  const refetchAfter = useRefetchAfter();

  return {
    importDocuments: (input) => refetchAfter(service.importDocuments(input), ['documents']),
    updateDocument: (documentId, changes) =>
      refetchAfter(repository.updateDocument(documentId, changes), ['documents']),
    deleteDocument: (document) => refetchAfter(service.deleteDocument(document), ['documents']),
    // No refetch: lastPage is read only when the viewer opens.
    saveLastPage: (documentId, lastPage) =>
      repository
        .updateDocument(documentId, { lastPage })
        .catch((error) => logService.logError('saveLastPage', error)),
  };
};

export const useShareDocument = () => {
  const { documentService } = useServices();
  const [shareDocument] = useSingleFlight(
    useAction(
      (document) => documentService.shareDocument(document),
      "Couldn't share this document.",
    ),
  );
  return shareDocument;
};

/** Holds the files picked for `matterId`, or the `refusedSource` whose permission is missing. */
export const useDocumentPicker = (matterId) => {
  const { documentPickerService } = useServices();
  const [pickedFiles, setPickedFiles] = usePickedFiles();
  const [refusedSource, setRefusedSource] = useState(null);

  const [pickDocuments] = useSingleFlight(
    useAction(async (source) => {
      setRefusedSource(null);
      try {
        setPickedFiles(await documentPickerService.pickDocuments(source, matterId));
      } catch (error) {
        if (error.code !== 'permissionDenied') throw error;
        setRefusedSource(source);
      }
    }, "Couldn't import this file"),
  );

  return { pickedFiles, refusedSource, pickDocuments, clearPickedFiles: () => setPickedFiles([]) };
};
