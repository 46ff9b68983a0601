import { formatCount } from '../../utils/textFormat';

const MAX_QUOTED_NAME_LENGTH = 80;

const RECORD_LABELS = {
  matters: 'Matter',
  hearings: 'Hearing',
  charges: 'Charge',
  bailInfo: 'Bail record',
  contacts: 'Contact',
  matterNotes: 'Note',
  prepItems: 'List item',
  scripts: 'Script',
  documents: 'Document',
};

const ERROR_TEXTS = {
  notBackup: {
    title: "This isn't a Duly backup",
    message: 'Choose a file that Duly made. Its name ends in .zip or .json.',
  },
  truncated: {
    title: 'This file is damaged or cut short',
    message: 'Copy or download it again, then try once more.',
  },
  malformed: {
    title: 'This export has been edited',
    message: 'It is no longer in the form Duly wrote. Use the original file.',
  },
  newerFormat: {
    title: 'This backup needs a newer Duly',
    message: 'Update the app, then try again.',
  },
  storageFull: {
    title: 'Not enough space on this phone',
    message: 'Free up some space, then try again.',
  },
  tooLarge: {
    title: 'The data in this file is larger than 50 MB',
    message: 'That is more than Duly can restore.',
  },
};

const describeInvalidRecord = ({ tableName, index, name, field }) => {
  const quotedName = name ? ` (“${name.slice(0, MAX_QUOTED_NAME_LENGTH)}”)` : '';
  return `${RECORD_LABELS[tableName]} ${index + 1}${quotedName} has a problem with its “${field}”.`;
};

/** Returns the `{ title, message }` that explains why a restore was refused. */
export const describeRestoreError = ({ code, details }) => {
  if (code === 'invalidRecord') {
    return { title: "Part of this file isn't valid", message: describeInvalidRecord(details) };
  }
  if (code === 'invalidDocument') {
    return {
      title: "A document in this file can't be used",
      message: `“${details.name}” isn't a PDF or photo of 25 MB or less.`,
    };
  }
  return (
    ERROR_TEXTS[code] ?? { title: "Couldn't restore from this file", message: 'Please try again.' }
  );
};

/** Formats a count for each table as '2 matters, 5 hearings', omitting zeros. */
export const describeCounts = (counts) =>
  Object.keys(RECORD_LABELS)
    .filter((tableName) => counts[tableName] > 0)
    .map((tableName) => formatCount(counts[tableName], RECORD_LABELS[tableName].toLowerCase()))
    .join(', ') || 'Nothing';
