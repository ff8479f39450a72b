export const direct = {
  usesEmoji: false,
  introductions: [
    'Here’s the {name}.',
    'Get the {name}.',
    'Look at the {name}.',
    'Our pick: the {name}.',
  ],
  warranties: [
    'It comes with {warranty}.',
    'You get {warranty}.',
    'Backed by {warranty}.',
  ],
  subsidies: [
    'It’s eligible for the trade-in subsidy.',
    'Got an old one? Ask about the trade-in subsidy.',
  ],
  extras: [
    'Need the {accessories} too? Just ask.',
    'Sold separately: the {accessories}.',
    'Fits the {fits}.',
  ],
  inStock: ['We have it in stock.', 'It’s here today.'],
  invitations: [
    'Order at {shop}.',
    'Message {shop} to order.',
    'Come to {shop}.',
  ],
  greetings: [
    'Hi, I’m {seller}. Three quick questions and I’ll point you to the right one.',
    'Hello, I’m {seller}. Tell me what you need and I’ll keep it short.',
  ],
  showings: [
    'Then look at this one: the {name}.',
    'My pick is the {name}.',
    'Start with the {name}.',
  ],
  prices: ['It’s {price}.', 'The price is {price}.'],
  reassurances: [
    'What’s the sticking point: the price or the product?',
    'Tell me what it’s missing, and I’ll tell you if we have one that has it.',
    'What do you need to know to decide?',
  ],
  closings: ['Shall I ring it up?', 'Shall we go ahead?'],
  slogans: [
    '{name}. Job done.',
    '{name}. {price}. Simple.',
    'Need it? Get it. {name}.',
  ],
};
