export const professional = {
  usesEmoji: false,
  introductions: [
    'We recommend a close look at the {name}.',
    'Consider the {name}.',
    '{company} presents the {name}.',
    'Our suggestion is the {name}.',
  ],
  warranties: [
    'It is covered by {warranty}.',
    'Your purchase is protected by {warranty}.',
    'It is supplied with {warranty}.',
  ],
  subsidies: [
    'This model is eligible for the trade-in subsidy, subject to approval.',
    'Ask our staff about the trade-in subsidy, for which this model is eligible.',
  ],
  extras: [
    'We also supply the {accessories} for this model.',
    'Recommended with it, and sold separately: the {accessories}.',
    'It is compatible with the {fits}.',
  ],
  inStock: ['We can supply it from stock.', 'We currently have it in stock.'],
  invitations: [
    'Contact {shop} for advice or a quotation.',
    'Our team at {shop} will be pleased to help you choose.',
    'Visit {shop} to discuss what you need.',
  ],
  greetings: [
    'Welcome to {company}. My name is {seller}. May I ask a few questions, so that I recommend the right model?',
    'Thank you for coming in. I’m {seller}. How can I help today?',
  ],
  showings: [
    'On that basis, I would suggest the {name}.',
    'The model I would like to show you is the {name}.',
    'Let us start with the {name}.',
  ],
  prices: ['The price is {price}.', 'Our price is {price}.'],
  reassurances: [
    'Understood. Which points would you like to check before deciding?',
    'I can put the model and price in writing, so that you can compare properly.',
    'Let us go through your requirements once more, and see that each is met.',
  ],
  closings: [
    'Would you like me to prepare the order?',
    'If that meets your needs, may I take your details?',
  ],
  slogans: [
    '{name}. A sound decision.',
    'The considered choice: {name}.',
    '{name}. Selected by {company}.',
  ],
};
