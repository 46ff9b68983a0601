/** The articles under More help. `helpLineNames` are entries of HELP_LINE_GROUPS. */
export const HELP_ARTICLES = {
  missedCourt: {
    title: 'Late, sick or missed court',
    icon: 'clock-alert-outline',
    intro: 'These things happen. What matters now is to act quickly.',
    helpLineNames: [],
    sections: [
      {
        icon: 'run-fast',
        heading: 'If you are running late',
        isBeforeCourt: true,
        body: 'Keep going. Call the court and your lawyer on the way. A call does not excuse you. The case can go ahead without you, or the court can order your arrest.',
      },
      {
        icon: 'thermometer',
        heading: 'If you are sick',
        isBeforeCourt: true,
        body: 'Call the court and your lawyer straight away, and do what the staff tell you. Get a medical certificate and send it in. A basic note for work may not be enough. Only the court can decide if you are excused.',
      },
      {
        icon: 'calendar-edit',
        heading: "If you can't make the date",
        isBeforeCourt: true,
        body: 'Tell your lawyer or the court as early as you can. The date stands until the court changes it.',
      },
      {
        icon: 'phone-outline',
        heading: 'If you missed it',
        body: 'Call the court registry now. Ask if there is a new date, a decision or a warrant. Then get legal advice today.',
      },
      {
        icon: 'alert-outline',
        heading: 'If you are on bail',
        body: 'Missing court can be a separate offence, and you can be arrested. You can also be arrested for breaking a bail condition. Talk to a lawyer right away.',
      },
      {
        icon: 'car-outline',
        heading: 'If it was about driving',
        body: 'You may have lost your licence while you were not there. Check before you drive.',
      },
      {
        icon: 'restore',
        heading: 'If it was decided without you',
        body: 'You may be able to ask the court to look at it again. It does not always say yes. Ask a lawyer soon, as there can be time limits.',
      },
    ],
  },
  interpreters: {
    title: 'Getting an interpreter',
    icon: 'translate',
    intro: 'It is okay to ask for help with language or hearing.',
    helpLineNames: ['TIS National'],
    sections: [
      {
        icon: 'calendar-clock-outline',
        heading: 'Ask early',
        body: 'Tell the court as soon as you have your date. Say which language you speak. Some courts need weeks of notice, or want you to ask in writing.',
      },
      {
        icon: 'cash',
        heading: 'Ask who books and pays',
        body: 'Some courts book and pay for an interpreter in criminal and family violence cases. In other cases you may need to book your own.',
      },
      {
        icon: 'ear-hearing',
        heading: 'If you are deaf or hard of hearing',
        body: 'Ask the court about an Auslan interpreter, or a room with a hearing loop.',
      },
      {
        icon: 'phone-outline',
        heading: 'For phone calls',
        body: 'Call TIS National. Tell them your language and the number you want to call.',
      },
    ],
  },
  safety: {
    title: 'Staying safe at court',
    icon: 'shield-account-outline',
    intro:
      'If you are afraid of someone who will be there, the court can help. In danger now? Call 000.',
    helpLineNames: ['Emergency', '1800RESPECT'],
    sections: [
      {
        icon: 'phone-outline',
        heading: 'Tell the court early',
        body: 'Call as soon as you have your date. Some courts need up to two weeks to get ready.',
      },
      {
        icon: 'door',
        heading: 'Ask what they can offer',
        body: 'Some courts have a safe room or another way in and out. You may be able to take part by phone or video. It depends on the building.',
      },
      {
        icon: 'map-marker-path',
        heading: 'Plan your trip',
        body: 'Work out how you will get there and home. Tell someone you trust, and bring them along if you can.',
      },
      {
        icon: 'shield-outline',
        heading: 'On the day',
        body: 'Tell security or court staff if you feel unsafe. Ask if there is a family violence support worker.',
      },
      {
        icon: 'cellphone-lock',
        heading: 'If someone checks your phone',
        body: 'Turn on Discreet reminders in your matter, and App lock in Settings. Calls and map searches can still show up in other apps.',
      },
    ],
  },
};
