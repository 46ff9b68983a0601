// Each key is a stored enum value. Key order is display order.

export const MATTER_TYPE_LABELS = {
  criminal: 'Criminal',
  traffic: 'Traffic',
  family: 'Family',
  civil: 'Civil',
  protectionOrder: 'Apprehended violence/Protection order',
  other: 'Other',
};

export const MATTER_TYPE_SHORT_LABELS = {
  ...MATTER_TYPE_LABELS,
  protectionOrder: 'Protection order',
};

export const OUTCOME_TYPE_LABELS = {
  adjourned: 'Adjourned',
  finished: 'Finished',
  missed: 'I missed it',
  awaitingDate: 'Waiting for a new date',
  other: 'Something else',
};

export const BAIL_STATUS_LABELS = {
  notApplicable: 'Not applicable',
  onBail: 'On bail',
  refused: 'Bail refused',
  dispensed: 'Bail dispensed',
  unknown: 'Unknown',
};

export const CONTACT_ROLE_LABELS = { lawyer: 'Lawyer', prosecutor: 'Prosecutor' };

export const PREP_KIND_LABELS = {
  bring: 'Documents to bring',
  todo: 'To-do',
  question: 'Questions for lawyer',
};

export const DOCUMENT_CATEGORY_LABELS = {
  policeBrief: 'Police brief',
  bailUndertaking: 'Bail undertaking',
  courtNotice: 'Court notice',
  other: 'Other',
};

export const REMINDER_OFFSET_LABELS = {
  month: '1 month',
  week: '1 week',
  day: '1 day',
  hour: '1 hour',
};
