export const PRIVACY_STATEMENT = [
  {
    icon: 'cellphone-lock',
    heading: 'What is stored',
    body: 'Your matters, dates, notes, documents and settings are kept on this phone. So is a short list of errors, with none of your words in it.',
  },
  {
    icon: 'cloud-off-outline',
    heading: 'What we collect',
    body: "Nothing. Duly has no account, no ads and no tracking. It doesn't use the internet, and it is left out of your phone's cloud backup.",
  },
  {
    icon: 'export-variant',
    heading: 'What can leave this phone',
    body: 'Only what you send: a backup, an export, a document, a court pack or a date. Calls, e-mail, directions and calendar entries open in other apps when you tap them.',
  },
  {
    icon: 'eye-off-outline',
    heading: 'What others might see',
    body: 'Reminders can show on your lock screen or a watch. Turn on Discreet reminders in a matter to hide what they are about. Anyone who knows your passcode can open Duly.',
  },
  {
    icon: 'trash-can-outline',
    heading: 'Deleting it',
    body: "Delete all data removes everything from this phone. It can't reach copies you have already sent.",
  },
];
