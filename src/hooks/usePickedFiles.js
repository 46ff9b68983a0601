import { useEffect, useState } from 'react';
import { useServices } from '../contexts/DependenciesContext';

/** State for a list of picked files. Their temporary copies are deleted on replacement or unmount. */
const usePickedFiles = () => {
  const { fileStorageService } = useServices();
  const [pickedFiles, setPickedFiles] = useState([]);

  useEffect(
    () => () => {
      fileStorageService.releasePickedFiles(pickedFiles);
    },
    [fileStorageService, pickedFiles],
  );

  return [pickedFiles, setPickedFiles];
};

export default usePickedFiles;
