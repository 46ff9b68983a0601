import { useEffect, useState } from 'react';
import NativeImageView from '../../src/adapters/ImageView';
import { readBlob } from './fileSystem';

const ImageView = ({ uri, ...imageProps }) => {
  const [objectUrl, setObjectUrl] = useState(null);

  useEffect(() => {
    readBlob(uri).then((blob) => setObjectUrl(URL.createObjectURL(blob)));
  }, [uri]);

  return objectUrl && <NativeImageView uri={objectUrl} {...imageProps} />;
};

export default ImageView;
