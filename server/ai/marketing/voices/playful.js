export const playful = {
  usesEmoji: true,
  introductions: [
    'Enter the {name}, stage left.',
    'Cue the {name}.',
    'The {name} would like a word.',
    'The {name} is looking for a good home.',
  ],
  warranties: [
    'It isn’t afraid of commitment, either: it has {warranty}.',
    'It even brings {warranty} to the party.',
    'Trust issues? It comes with {warranty}.',
  ],
  subsidies: [
    'Your old one can retire with honour, because this is eligible for the trade-in subsidy.',
    'Better still, it’s eligible for the trade-in subsidy. Ask us, we love that question.',
  ],
  extras: [
    'Every hero needs a sidekick. Ask about the {accessories}.',
    'It gets on famously with the {accessories} (sold separately, like all the best sequels).',
    'Best friends with the {fits}.',
  ],
  inStock: [
    'It’s in stock and getting restless.',
    'It’s here now, waiting to be picked.',
  ],
  invitations: [
    'Come and make eye contact at {shop}.',
    'Swing by {shop}. We’ll do the introductions.',
    'Find us at {shop}. Browsing is encouraged.',
  ],
  greetings: [
    'Welcome to {company}! I’m {seller}. Is this a treat, or did something at home just give up?',
    'Hello! I’m {seller}, and I get far too excited about this stuff. What are we hunting for?',
  ],
  showings: [
    'Then there’s someone I’d like you to meet: the {name}.',
    'Drum roll, please: the {name}.',
    'I have a hunch about you and the {name}.',
  ],
  prices: [
    'And the number you’ve been waiting for: {price}.',
    'It’ll move in with you for {price}.',
  ],
  reassurances: [
    'Playing hard to get? Fair enough. What’s holding you back?',
    'Sleep on it, by all means. What will you be wondering at two in the morning?',
    'Go on, ask me the awkward question. I like those best.',
  ],
  closings: [
    'So, shall we make it official?',
    'Shall I tell it the good news?',
  ],
  slogans: [
    '{name}. Go on, you know you want to.',
    'Warning: the {name} may cause showing off.',
    '{name}. Your new favourite housemate.',
  ],
};
