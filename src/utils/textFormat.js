/** Formats as '1 charge' or '2 charges'. */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatProgress = ({ doneCount, totalCount }) => `done ${doneCount} of ${totalCount}`;

export const formatOverallProgress = (progress) =>
  progress.totalCount > 0 ? formatProgress(progress) : 'Not started';

const BYTES_PER_KILOBYTE = 1024;

export const formatFileSize = (sizeBytes) => {
  const kilobytes = Math.max(1, Math.round(sizeBytes / BYTES_PER_KILOBYTE));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
};

/** Joins a number to its unit with a no-break space, so that "9:30 am" stays on one line. */
export const preventUnitBreaks = (text) =>
  text.replace(/(\d) (?=(am|pm|h|m|KB|MB)\b)/g, '$1\u00A0');
