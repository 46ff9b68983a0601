import { removeInvisibleCharacters } from './contacts';

const RESERVED_CHARACTERS = /[\u0000-\u001F\u007F/\\:*?"<>|%#]/g;

/** 50 code points are at most 200 UTF-8 bytes, within the 255-byte file name limit. */
const MAX_BASE_NAME_LENGTH = 50;

/** Converts the user's text `name` to a single path segment that ends with `extension`. */
export const buildSafeFileName = (name, extension) => {
  const suffix = `.${extension}`;
  const nameWithoutSuffix = name.toLowerCase().endsWith(suffix)
    ? name.slice(0, -suffix.length)
    : name;
  const sanitizedName = removeInvisibleCharacters(nameWithoutSuffix)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...sanitizedName]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${baseName || 'Document'}${suffix}`;
};
