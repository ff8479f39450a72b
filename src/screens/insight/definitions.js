/** What each figure means, by topic. */
export const DEFINITIONS = {
  purchases: {
    Purchase:
      'All that one customer bought on one day, less returns. Voids and walk-in sales are left out, and an order delivered in parts counts once.',
    Customers: 'Those with at least one purchase.',
    Spent: 'The price of what they kept, after discounts.',
    'Bought again': 'The share of customers with two purchases or more.',
    'Repeat purchases':
      'The share of one customer’s purchases that followed their first.',
    'Typical gap':
      'The middle one of the waits between purchases. For a group, that of its middle customer.',
  },
  standings: {
    Best: 'Bought more than once, and in the top fifth by spend.',
    Regular: 'Keeping the pace expected of them, given what they own.',
    New: 'First bought in the last six months.',
    'Slipping away':
      'Silent for twice their own gap, and longer than any of their recent waits. Without a habit of their own: for twice the shop’s gap, and with nothing still in the first third of its life.',
    Quiet: 'Slipped away more than a year ago.',
  },
  tastes: {
    'Preferred categories and brands': 'Each one’s share of what was spent.',
    'What they own':
      'Their newest appliance of each kind, up to five, and how much of its service life has passed.',
    'Price range':
      'What they paid for an appliance, without the cheapest and dearest tenth.',
  },
  predictions: {
    'Chance of buying':
      'Of at least one purchase in the next six months, learned from your own sales.',
    'Expected in 12 months':
      'The average for customers with such a history, before any call. Any one of them may buy far more, or nothing.',
  },
  calls: {
    'Expected value':
      'The offer’s price times a rough chance of a sale. That chance is an assumed rate for each reason, raised or lowered by the customer’s own chance of buying. It orders the list and is no forecast.',
    Overdue: 'Owed for more than 30 days, less any credit.',
    'Your recent calls':
      'Of the customers recorded as interested or not interested in the last 90 days, those who bought within 30 days of the call, whether or not because of it.',
  },
};
