export const HELP_LINE_GROUPS = [
  {
    title: 'If you are in danger',
    lines: [
      {
        name: 'Emergency',
        description: 'Police, fire or ambulance',
        phone: '000',
        isEmergency: true,
      },
    ],
  },
  {
    title: 'Anywhere in Australia',
    lines: [
      {
        name: '1800RESPECT',
        description: 'Family and sexual violence support',
        phone: '1800 737 732',
      },
      { name: 'Lifeline', description: 'Someone to talk to, day or night', phone: '13 11 14' },
      {
        name: '13YARN',
        description: 'Crisis support for Aboriginal and Torres Strait Islander people',
        phone: '13 92 76',
      },
      { name: 'TIS National', description: 'Phone interpreters, day or night', phone: '131 450' },
    ],
  },
  {
    title: 'Legal Aid',
    lines: [
      { name: 'Legal Aid ACT', phone: '1300 654 314' },
      { name: 'LawAccess NSW', phone: '1300 888 529' },
      { name: 'Legal Aid NT', phone: '1800 019 343' },
      { name: 'Legal Aid Queensland', phone: '1300 65 11 88' },
      { name: 'Legal Services SA', phone: '1300 366 424' },
      { name: 'Tasmania Legal Aid', phone: '1300 366 611' },
      { name: 'Victoria Legal Aid', phone: '1300 792 387' },
      { name: 'Legal Aid WA', phone: '1300 650 579' },
    ],
  },
  {
    title: 'Other legal help',
    lines: [
      {
        name: 'Aboriginal Legal Service NSW/ACT',
        description: 'Criminal cases',
        phone: '1800 765 767',
      },
      {
        name: 'ATSILS Queensland',
        description: 'For Aboriginal and Torres Strait Islander people',
        phone: '1800 012 255',
      },
      { name: 'NSW youth hotline', description: 'If you are under 18', phone: '1800 10 18 10' },
      {
        name: 'WDVCAS NSW',
        description: 'Court support for women facing domestic violence',
        phone: '1800 938 227',
      },
    ],
  },
  {
    title: 'Courts',
    lines: [
      { name: 'NSW Court Services', phone: '1300 679 272' },
      {
        name: 'Family law courts',
        description: 'Outside Western Australia',
        phone: '1300 352 000',
      },
      { name: 'Family Court of WA', phone: '(08) 9224 8222' },
    ],
  },
];
