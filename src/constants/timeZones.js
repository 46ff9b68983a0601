/** Bundled because Hermes lacks Intl.supportedValuesOf. Keyed by IANA zone name. */
export const TIME_ZONE_REGIONS = {
  'Australia/Sydney': 'New South Wales and the ACT',
  'Australia/Melbourne': 'Victoria',
  'Australia/Brisbane': 'Queensland',
  'Australia/Perth': 'Western Australia',
  'Australia/Adelaide': 'South Australia',
  'Australia/Hobart': 'Tasmania',
  'Australia/Darwin': 'Northern Territory',
  'Australia/Broken_Hill': 'Far west New South Wales',
  'Australia/Eucla': 'South-east Western Australia',
  'Australia/Lindeman': 'Whitsunday Islands',
  'Australia/Lord_Howe': 'Lord Howe Island',
  'Pacific/Norfolk': 'Norfolk Island',
  'Indian/Christmas': 'Christmas Island',
  'Indian/Cocos': 'Cocos (Keeling) Islands',
  'Pacific/Auckland': 'New Zealand',
  'Pacific/Chatham': 'Chatham Islands, New Zealand',
};
