/** The four main articles. `isTimeline` shows the sections as numbered steps. */
export const COURT_ARTICLES = {
  whatToExpect: {
    title: 'What to expect on the day',
    summary: 'From the front door to going home',
    icon: 'bank-outline',
    intro: 'Most of the day is waiting. Here is how it often goes.',
    isTimeline: true,
    sections: [
      {
        icon: 'clock-outline',
        heading: 'Get there early',
        body: 'We suggest 30 minutes early. The time on your papers is when the list opens. Many people get the same time, so keep the whole day free.',
      },
      {
        icon: 'shield-search',
        heading: 'Go through security',
        body: 'Many courts scan your bag and have a metal detector, like an airport. Everyone goes through it.',
      },
      {
        icon: 'format-list-bulleted',
        heading: 'Find your courtroom',
        body: "Look for your name on the list in the foyer. If it isn't there, ask at the registry. That is the front counter.",
      },
      {
        icon: 'account-check-outline',
        heading: 'Say you are here',
        body: "Give your name to the court officer or the registry. They may ask what you plan to do today. They can show you where to go, but can't give legal advice.",
      },
      {
        icon: 'account-tie-outline',
        heading: 'Ask about a duty lawyer',
        body: "Many courts have a lawyer who gives short help on the day. There is often a queue. They can't help with every case, and some charge a small fee. Try to get advice before the day.",
      },
      {
        icon: 'seat-outline',
        heading: 'Wait to be called',
        body: 'This can take hours. Stay close, and tell the court officer if you need to step away. If you go home before you are called, it can count as not coming.',
      },
      {
        icon: 'account-voice',
        heading: 'Your turn',
        body: "A first date is often a mention. That is a short check on where the case is up to, and there can be several. It is fine to say you didn't hear or don't understand.",
      },
      {
        icon: 'calendar-check-outline',
        heading: 'Before you go home',
        body: 'Write down what was decided and any new date. Ask if there are papers to sign or collect. If you want to appeal, get advice quickly, as there are time limits.',
      },
    ],
  },
  whatToWear: {
    title: 'What to wear',
    summary: 'Neat and clean is enough',
    icon: 'tshirt-crew-outline',
    intro: "You don't need a suit, and you don't need to buy anything.",
    sections: [
      {
        icon: 'hanger',
        heading: 'Keep it neat',
        body: 'Wear clean, tidy clothes. A top with sleeves works well, with long pants or a skirt to the knee.',
      },
      {
        icon: 'seat-outline',
        heading: 'Dress for a long wait',
        body: 'You may be sitting for hours. Pick clothes and shoes that you feel at ease in.',
      },
      {
        icon: 'tshirt-v-outline',
        heading: 'Save these for another day',
        body: "Some courts don't allow thongs, bare feet, shorts, singlets or tracksuits. Leave rude words and pictures at home too.",
      },
      {
        icon: 'sunglasses',
        heading: 'At the courtroom door',
        body: 'Take off your hat and sunglasses, and put your hood down.',
      },
      {
        icon: 'account-outline',
        heading: 'Religious dress',
        body: 'Religious headwear can usually stay on. Security may ask to see your face to check who you are. If this worries you, call the court first.',
      },
    ],
  },
  whatToBring: {
    title: 'What to bring',
    summary: 'And what to leave at home',
    icon: 'briefcase-outline',
    intro: 'Pack the night before, so the morning is easier.',
    sections: [
      {
        icon: 'file-document-outline',
        heading: 'Your papers',
        body: 'Bring everything the court or police gave you. Add your own notes and any character references. Some courts want three copies of each thing you hand up.',
      },
      {
        icon: 'pencil-outline',
        heading: 'Pen and paper',
        body: 'Your phone must be off in the courtroom. Have your notes on paper, and write down any new date.',
      },
      {
        icon: 'food-apple-outline',
        heading: 'Things for the wait',
        body: 'Pack something to read and food for the breaks. Photo ID, glasses and any medicine you take may be handy too.',
      },
      {
        icon: 'account-multiple-outline',
        heading: 'Someone you trust',
        body: "A friend or family member can come. It is best if they aren't a witness. If your licence is at risk, bring someone who can drive you home.",
      },
      {
        icon: 'bus',
        heading: 'A plan for the whole day',
        body: "Sort out time off work, travel and all-day parking. Don't count on the court having childcare.",
      },
      {
        icon: 'cancel',
        heading: 'Leave these at home',
        body: 'Never bring a knife or any other weapon. That is an offence. Leave alcohol at home too. Security may hold things like tools, scissors and motorbike helmets.',
      },
      {
        icon: 'file-search-outline',
        heading: 'Lost your papers?',
        body: 'You still need to go. Call the court with your name and date of birth, and ask for your date.',
      },
    ],
  },
  etiquette: {
    title: 'Courtroom etiquette',
    summary: 'When to stand and how to speak',
    icon: 'account-voice',
    intro: 'Nobody expects you to know every rule. These few go a long way.',
    sections: [
      {
        icon: 'cellphone-off',
        heading: 'Before you go in',
        body: 'Turn your phone off. Take off your hat and sunglasses. Finish any food, drink or gum.',
      },
      {
        icon: 'human-greeting-variant',
        heading: 'When you walk in',
        body: 'Stop at the door and give a small bow to the judge or magistrate. Do the same when you leave.',
      },
      {
        icon: 'human-male',
        heading: 'When to stand',
        body: 'Stand when the judge or magistrate comes in or goes out. Stand when you speak, and when they speak to you.',
      },
      {
        icon: 'account-voice',
        heading: 'When it is your turn',
        body: "Call a judge or magistrate “Your Honour”, and a registrar “Registrar”. Speak slowly and clearly. If you don't understand something, say so.",
      },
      {
        icon: 'ear-hearing',
        heading: 'When others speak',
        body: "Wait your turn, even if you don't agree. Use Mr or Ms and a last name for other people. You can't talk about your case with the judge or magistrate in private.",
      },
      {
        icon: 'camera-off-outline',
        heading: 'No photos or recording',
        body: "Don't take photos, video or sound. In some states it is an offence anywhere on court grounds.",
      },
      {
        icon: 'volume-off',
        heading: 'While you wait',
        body: 'Sit quietly. People who disrupt a court can be sent out, fined or jailed.',
      },
    ],
  },
};
