export const friendly = {
  usesEmoji: true,
  introductions: [
    'Say hello to the {name}.',
    'We think you’ll like the {name}.',
    'Have you met the {name}?',
    'Here’s one we love showing people: the {name}.',
  ],
  warranties: [
    'It comes with {warranty}, so you’re looked after.',
    'There’s {warranty} too, for peace of mind.',
    'You get {warranty} with it.',
  ],
  subsidies: [
    'Replacing an old one? It’s eligible for the trade-in subsidy, so do ask us.',
    'It’s eligible for the trade-in subsidy as well, and we’ll gladly explain how that works.',
  ],
  extras: [
    'While you’re here, have a look at the {accessories} to go with it.',
    'It pairs nicely with the {accessories}, sold separately.',
    'Already have the {fitsEither}? This fits.',
  ],
  inStock: ['It’s in stock now.', 'We have it in today.'],
  invitations: [
    'Drop by {shop} and say hello.',
    'Send us a message, or come and see us at {shop}.',
    'Questions? We’re always happy to chat at {shop}.',
  ],
  greetings: [
    'Hello, and welcome to {company}! I’m {seller}. What brings you in today?',
    'Hi there, I’m {seller}. Have a good look round, and tell me what you’re hoping to find.',
  ],
  showings: [
    'From what you’ve told me, I think you’ll like the {name}.',
    'Come and have a look at the {name}.',
    'Let me show you the {name}.',
  ],
  prices: ['You can take it home for {price}.', 'This one is {price}.'],
  reassurances: [
    'No rush at all. What would help you decide?',
    'It’s worth getting right. Shall we compare it with another, side by side?',
    'Of course, talk it over at home. I’ll jot down the model for you.',
  ],
  closings: [
    'Shall I write it up for you?',
    'If you’re happy with it, I can sort out the order now.',
  ],
  slogans: [
    '{name}. Make yourself at home.',
    'You’ll be glad you met the {name}.',
    '{name}, from your friends at {company}.',
  ],
};
