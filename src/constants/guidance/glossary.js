/** Each term and its meaning, in alphabetical order. */
export const GLOSSARY = {
  'Accused or defendant': 'The person who has been charged.',
  Acquittal: 'A finding of not guilty.',
  Adjournment:
    'Moving a case to a later date. It can also mean a short break. The case is “adjourned”.',
  Affidavit:
    'Evidence in writing. You swear or affirm that it is true in front of an approved witness.',
  Affirmation: 'A promise to tell the truth that is not religious.',
  Annulment: 'In NSW, cancelling a decision that was made when you were not there.',
  Appeal: 'Asking a higher court to change a decision.',
  Applicant: 'The person who asks the court for an order.',
  Bail: 'Being let go on a promise to come back to court. It often has rules, called conditions.',
  'Bail undertaking':
    'The bail promise that you sign. It shows your next date. Some states call it an acknowledgement or agreement.',
  'Bar table': 'The table that each side speaks from.',
  'Brief of evidence':
    'The evidence that police have put together, such as statements, photos and video. Not every case has one.',
  Committal: 'A step in a lower court before a serious case moves to a higher one.',
  'Contest mention': 'In Victoria, a date for working out what the two sides disagree about.',
  'Court attendance notice': 'In NSW, the paper that says when and where to go to court.',
  'Defended or summary hearing': 'The day the court hears the evidence and decides the case.',
  'Duty lawyer': 'A lawyer at court who may be able to give you short help on the day.',
  'Ex parte': 'Done while one side is not there.',
  'Indictable offence': 'A more serious offence.',
  'Interim order': 'An order that lasts until a later date.',
  Mention: 'A short court date to check where a case is up to.',
  Plea: 'Usually means your answer to a charge.',
  'Protection order':
    'A court order to protect one person from another. It is not a criminal charge, but breaking it is a crime. It may be called an AVO, or an intervention, restraining, domestic violence or family violence order.',
  QP9: 'In Queensland, the police summary of what they say happened.',
  Registry: "The court's front counter.",
  Remand: 'Being held in custody until a later date.',
  Respondent: 'The person that an order is asked for against.',
  Serve: 'To give someone a document in the formal way.',
  'Stood down': 'Usually means your case is paused until later that day.',
  Subpoena: 'Usually means an order to come to court or hand over documents.',
  'Summary offence': 'A less serious offence.',
  Surety: 'A person who puts up money as a promise that you will come to court.',
  Warrant: 'An order that lets police arrest you and bring you to court.',
};
