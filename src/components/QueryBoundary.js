import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import MissingRecordState from './MissingRecordState';

/** Renders `children(data)` once `query` has loaded. Null data means that the record is gone. */
const QueryBoundary = ({ query, children }) => {
  if (query.isPending) return <LoadingState />;
  // A failed refetch keeps the previous data, so that an open form is not unmounted.
  if (query.isLoadingError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === null) return <MissingRecordState />;
  return children(query.data);
};

export default QueryBoundary;
