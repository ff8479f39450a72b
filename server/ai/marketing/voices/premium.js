export const premium = {
  usesEmoji: false,
  introductions: [
    'Presenting the {name}.',
    'This is the {name}.',
    'Allow us to introduce the {name}.',
    'For those who choose carefully: the {name}.',
  ],
  warranties: [
    'You have the comfort of {warranty}.',
    'With it comes the assurance of {warranty}.',
    'Behind it stands {warranty}.',
  ],
  subsidies: [
    'The trade-in subsidy may also apply; do ask us.',
    'Should you be replacing an older model, this one is eligible for the trade-in subsidy.',
  ],
  extras: [
    'To complete it, consider the {accessories}.',
    'You may also wish to add the {accessories}.',
    'A natural companion to the {fits}.',
  ],
  inStock: ['With us now, and ready for its new home.', 'Ready when you are.'],
  invitations: [
    'Discover more at {shop}.',
    'We look forward to welcoming you at {shop}.',
    'Take your time with us, at {shop}.',
  ],
  greetings: [
    'Welcome to {company}. I’m {seller}. Please take your time, and tell me what you have in mind.',
    'It’s a pleasure to see you. I’m {seller}. What would make this the right choice for you?',
  ],
  showings: [
    'Then allow me to show you the {name}.',
    'I believe the {name} deserves your attention.',
    'May I introduce the {name}?',
  ],
  prices: ['It is yours for {price}.', 'We offer it at {price}.'],
  reassurances: [
    'Naturally. Something you will live with deserves a little thought. What may I clarify?',
    'There is no hurry. Would you care to look at it more closely?',
    'Of course. May I leave you the details, and my name?',
  ],
  closings: ['May I arrange it for you?', 'Shall I take care of the details?'],
  slogans: [
    '{name}. Live well.',
    'Some things are worth choosing well. {name}.',
    '{name}. The everyday, elevated.',
  ],
};
