// Practical ideas only. None may suggest what to plead or say.

export const COMMON_SUGGESTIONS = {
  bring: ['Pen and paper', 'Photo ID', 'Court papers', 'Something to read', 'Food for breaks'],
  todo: [
    'Plan how to get there',
    'Ask for the day off work',
    'Arrange childcare',
    'Ask someone to come with me',
  ],
  question: [
    'What will happen on the day?',
    'What should I bring?',
    'Are there any time limits?',
    'What will it cost?',
  ],
};

export const SUGGESTIONS_BY_MATTER_TYPE = {
  criminal: {
    bring: ['Court attendance notice', 'Police facts', 'Bail papers', 'Character references'],
    todo: ['Call Legal Aid'],
    question: ['What does each charge mean?', 'What do my bail conditions mean?'],
  },
  traffic: {
    bring: ['Court attendance notice', 'Police facts', 'Character references'],
    todo: ['Find someone to drive me home', 'Get legal advice'],
    question: ['Could this affect my licence?'],
  },
  family: {
    bring: ['Copies of my documents'],
    todo: ['Get legal advice', 'Tell the court about any safety worries'],
    question: ['Which documents does the court need?'],
  },
  civil: {
    bring: ['Three copies of my documents'],
    todo: ['Get legal advice', 'Copy my documents'],
    question: ['Which documents does the court need?'],
  },
  protectionOrder: {
    bring: ['Copy of the application', 'Copy of any order'],
    todo: ['Ask the court about a safe room', 'Tell someone I trust about the day'],
    question: ['What does each condition mean?', 'Can I attend by phone or video?'],
  },
};
