import fs from 'node:fs';
import { memo, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import AppError from '../../src/domain/AppError';
import { toPath } from './FakeFileSystem';

const FIXTURE_PASSWORD = 'sample';

export const FakeDateTimePicker = (props) => <View testID="dateTimePicker" {...props} />;

export const FakeImageView = ({ uri, ...props }) =>
  fs.existsSync(toPath(uri)) && <View testID="imageView" {...props} />;

const findPdfError = (source, password) => {
  if (!source.includes('%%EOF')) return new AppError('unreadable', 'PDF has no end marker');
  const isLocked = source.includes('/Encrypt') && password !== FIXTURE_PASSWORD;
  return isLocked ? new AppError('passwordRequired', 'Password required or incorrect') : null;
};

/** Reads just enough of the real file to report its page count, encryption or truncation. */
export const FakePdfView = memo(function FakePdfView({
  ref,
  uri,
  password,
  initialPage,
  onPageChange,
  onError,
}) {
  const [page, setPage] = useState(initialPage);
  useImperativeHandle(ref, () => ({ setPage }));

  useEffect(() => {
    const source = fs.readFileSync(toPath(uri), 'latin1');
    const error = findPdfError(source, password);
    if (error) onError(error);
    else onPageChange(page, source.match(/\/Type\s*\/Page\b/g).length);
  }, [uri, password, page, onPageChange, onError]);

  return <View testID="pdfView" />;
});
