// Made-up brands and models. Each item is [name, model, price].

// `demand` is how often a category sells; `peak` lists the months in which it sells most.
export const CATEGORIES = {
  Refrigerator: {
    demand: 9,
    warrantyMonths: 36,
    peak: [6, 7, 8],
    items: [
      ['Frost 470 L fridge', 'FR47', 2999],
      ['Frost 218 L fridge', 'FR21', 1399],
      ['Frost 610 L French-door fridge', 'FR61', 6499],
      ['Alpen 520 L side-by-side fridge', 'AL52', 4299],
      ['Alpen 335 L fridge', 'AL33', 2399],
    ],
  },
  Freezer: {
    demand: 2,
    warrantyMonths: 36,
    items: [
      ['Frost 200 L chest freezer', 'FZ20', 1099],
      ['Alpen 168 L upright freezer', 'AZ16', 1699],
    ],
  },
  'Washing machine': {
    demand: 9,
    warrantyMonths: 36,
    items: [
      ['Tidal 10 kg washer', 'TW10', 3299],
      ['Tidal 8 kg washer', 'TW08', 1899],
      ['Tidal 12 kg washer-dryer', 'TW12', 5299],
      ['Alpen 9 kg top-load washer', 'AW09', 1299],
      ['Alpen 10 kg slim washer', 'AW10', 2799],
    ],
  },
  Dryer: {
    demand: 2,
    warrantyMonths: 36,
    peak: [3, 4, 6],
    items: [
      ['Tidal 10 kg heat-pump dryer', 'TD10', 4199],
      ['Alpen 8 kg dryer', 'AD08', 2499],
    ],
  },
  TV: {
    demand: 9,
    warrantyMonths: 24,
    peak: [1, 11, 12],
    items: [
      ['Vista 65" QLED TV', 'VT65', 3099],
      ['Vista 55" 4K TV', 'VT55', 2199],
      ['Vista 75" Mini LED TV', 'VT75', 6999],
      ['Lumo 43" TV', 'LT43', 1199],
      ['Lumo 65" OLED TV', 'LT65', 8999],
    ],
  },
  Soundbar: {
    demand: 1,
    warrantyMonths: 12,
    items: [
      ['Vista 3.1 soundbar', 'VS31', 999],
      ['Lumo 5.1 soundbar', 'LS51', 2299],
    ],
  },
  'Air conditioner': {
    demand: 5,
    warrantyMonths: 72,
    peak: [5, 6, 7, 8],
    items: [
      ['Breeze 1.5 HP air conditioner', 'BA35', 2599],
      ['Breeze 1 HP air conditioner', 'BA26', 1999],
      ['Breeze 3 HP floor air conditioner', 'BA72', 5899],
      ['Alpen 2 HP air conditioner', 'AA50', 3899],
    ],
  },
  Dehumidifier: {
    demand: 1,
    warrantyMonths: 24,
    peak: [4, 5, 6],
    items: [
      ['Breeze 20 L dehumidifier', 'BD20', 1199],
      ['Breeze 12 L dehumidifier', 'BD12', 699],
    ],
  },
  'Air purifier': {
    demand: 3,
    warrantyMonths: 12,
    peak: [1, 2, 12],
    items: [
      ['Breeze 400 air purifier', 'BP40', 1299],
      ['Breeze 700 air purifier', 'BP70', 2499],
    ],
  },
  Hob: {
    demand: 5,
    warrantyMonths: 36,
    items: [
      ['Ember two-burner gas hob', 'EH02', 1299],
      ['Ember three-burner gas hob', 'EH03', 1899],
      ['Ember induction hob', 'EH60', 2399],
    ],
  },
  'Range hood': {
    demand: 2,
    warrantyMonths: 36,
    items: [
      ['Ember 90 cm range hood', 'ER90', 2799],
      ['Ember side-draught range hood', 'ER75', 1899],
    ],
  },
  Dishwasher: {
    demand: 3,
    warrantyMonths: 24,
    items: [
      ['Tidal 14-place dishwasher', 'TS14', 4599],
      ['Tidal 6-place countertop dishwasher', 'TS06', 1999],
      ['Ember 12-place dishwasher', 'ES12', 3499],
    ],
  },
  'Microwave oven': {
    demand: 5,
    warrantyMonths: 12,
    items: [
      ['Ember 23 L microwave', 'EM23', 499],
      ['Ember 28 L combination microwave', 'EM28', 1299],
      ['Lumo 20 L microwave', 'LM20', 369],
    ],
  },
  'Water heater': {
    demand: 4,
    warrantyMonths: 60,
    peak: [11, 12, 1],
    items: [
      ['Ember 16 L gas water heater', 'EW16', 2199],
      ['Spring 60 L electric water heater', 'SW60', 1299],
      ['Spring 80 L electric water heater', 'SW80', 1799],
    ],
  },
  'Water purifier': {
    demand: 4,
    warrantyMonths: 12,
    items: [
      ['Spring 600G water purifier', 'SP60', 1699],
      ['Spring 1000G water purifier', 'SP10', 2899],
    ],
  },
  'Vacuum cleaner': {
    demand: 4,
    warrantyMonths: 24,
    items: [
      ['Whisk robot vacuum', 'WV07', 2699],
      ['Whisk cordless vacuum', 'WV03', 1399],
    ],
  },
  Smartphone: {
    demand: 8,
    warrantyMonths: 12,
    peak: [9, 10],
    items: [
      ['Orbit 12 phone, 256 GB', 'OP12', 3999],
      ['Orbit 12 Pro phone, 512 GB', 'OP1X', 5999],
      ['Orbit Lite phone, 128 GB', 'OP06', 1599],
    ],
  },
  Tablet: {
    demand: 2,
    warrantyMonths: 12,
    peak: [8, 9],
    items: [
      ['Orbit 11" tablet', 'OT11', 2299],
      ['Orbit 13" tablet', 'OT13', 3699],
    ],
  },
  Laptop: {
    demand: 3,
    warrantyMonths: 24,
    peak: [8, 9],
    items: [
      ['Orbit 14" laptop', 'OL14', 4999],
      ['Orbit 16" laptop', 'OL16', 7499],
    ],
  },
};

export const SMALL_GOODS = {
  'Small kitchen': [
    ['Ember 4 L rice cooker', 'EC04', 399],
    ['Ember 5 L air fryer', 'EF05', 329],
    ['Spring 1.7 L kettle', 'SK17', 129],
    ['Whisk blender', 'WB02', 459],
  ],
  'Personal care': [
    ['Whisk hair dryer', 'WH01', 349],
    ['Whisk electric shaver', 'WS05', 269],
    ['Whisk sonic toothbrush', 'WT02', 199],
  ],
};

// By the category that they fit.
export const ACCESSORIES = {
  TV: [
    ['Vista TV wall mount', 'VM01', 159],
    ['Vista HDMI cable, 2 m', 'VC02', 39],
  ],
  'Washing machine': [
    ['Tidal washer stand', 'TX01', 129],
    ['Tidal drum cleaner, 6 pack', 'TX06', 49],
  ],
  Refrigerator: [['Frost odour filter', 'FX01', 69]],
  Dishwasher: [['Tidal dishwasher tablets, 60', 'TX60', 119]],
  'Water purifier': [['Spring filter cartridge', 'SX01', 299]],
  'Air purifier': [['Breeze HEPA filter', 'BX01', 199]],
  'Air conditioner': [['Breeze outdoor bracket', 'BX02', 89]],
  'Vacuum cleaner': [['Whisk brush and bag set', 'WX01', 99]],
  Smartphone: [
    ['Orbit phone case', 'OX01', 79],
    ['Orbit 65 W charger', 'OX65', 149],
  ],
  Laptop: [['Orbit wireless mouse', 'OX03', 99]],
};

// What people tend to come back for.
export const GOES_WITH = {
  Hob: 'Range hood',
  'Washing machine': 'Dryer',
  TV: 'Soundbar',
  Smartphone: 'Tablet',
};
