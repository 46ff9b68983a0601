const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
const PHONE_CHARACTERS = /^[\d +()-]+$/;
const MIN_DIGIT_COUNT = 3;

export const removeInvisibleCharacters = (text) => text.replace(INVISIBLE_CHARACTERS, '');

/** Replaces the spaces, dashes and direction marks that a pasted number carries. */
export const normalizePhoneNumber = (phoneNumber) =>
  removeInvisibleCharacters(phoneNumber.normalize('NFKC'))
    .replace(TYPOGRAPHIC_DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Returns a tel: URL, or null if `phoneNumber` is invalid. */
export const buildDialUrl = (phoneNumber) => {
  const normalized = normalizePhoneNumber(phoneNumber ?? '');
  if (!PHONE_CHARACTERS.test(normalized)) return null;

  const isInternational = /^\(?\+/.test(normalized);
  // In '+61 (0)2 5550 0142' the parenthesised trunk prefix is not dialled.
  const digits = (isInternational ? normalized.replace('(0', '') : normalized).replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT) return null;
  return `tel:${isInternational ? '+' : ''}${digits}`;
};

export const buildMailUrl = (email) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
