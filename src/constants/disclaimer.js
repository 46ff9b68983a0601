export const DISCLAIMER_TITLE = 'General information, not legal advice';

export const DISCLAIMER_TEXT =
  'Duly helps you get organised. For advice about your own case, talk to a lawyer or Legal Aid.';

export const LEGAL_NOTICE =
  'This describes Australian courts, and courts differ. It is general information, not legal advice. For advice about your own case, talk to a lawyer or Legal Aid.';
