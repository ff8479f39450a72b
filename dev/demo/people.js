// All made up. The password opens only the demo company in the dev database.
const PASSWORD = 'nameplate-demo';

export const TIME_ZONE = 'Asia/Shanghai';

export const STORES = [
  {
    name: 'Riverside',
    code: 'RV',
    address: '188 Binjiang Road',
    phone: '021 5550 0188',
    share: 5,
  },
  {
    name: 'Northgate',
    code: 'NG',
    address: '36 Beimen Street',
    phone: '021 5550 0136',
    share: 3,
  },
  {
    name: 'Old Town',
    code: 'OT',
    address: '9 Laocheng Lane',
    phone: '021 5550 0109',
    share: 2,
  },
];

export const DEMO_LOGINS = [
  ['Mei Lin', 'hq'],
  ['Jun Wei', 'manager', 'Riverside'],
  ['Tao Xu', 'sales', 'Riverside'],
  ['Hui Gao', 'manager', 'Northgate'],
  ['Lei Song', 'sales', 'Northgate'],
  ['Yan He', 'manager', 'Old Town'],
  ['Bo Tang', 'sales', 'Old Town'],
].map(([name, role, storeName]) => ({
  name,
  role,
  storeName,
  login: `${name.split(' ')[0].toLowerCase()}@example.com`,
  password: PASSWORD,
}));

export const SUPPLIERS = {
  'Frost Trading': ['Frost', 'Alpen', 'Tidal', 'Breeze'],
  'Eastern Kitchen Supply': ['Ember', 'Spring', 'Whisk'],
  'Harbour Electronics': ['Vista', 'Lumo', 'Orbit'],
};

// They buy on credit, about every so many days. Two have stopped coming.
export const TRADE_CUSTOMERS = [
  {
    name: 'Lakeview Hotel',
    every: 42,
    stoppedDaysAgo: 110,
    buys: ['TV', 'Air conditioner'],
  },
  {
    name: 'Maple Court Apartments',
    every: 35,
    buys: ['Refrigerator', 'Washing machine', 'Water heater'],
  },
  {
    name: 'Golden Wok Restaurants',
    every: 70,
    buys: ['Freezer', 'Hob', 'Dishwasher'],
  },
  {
    name: 'Bluebird Kindergarten',
    every: 60,
    stoppedDaysAgo: 200,
    buys: ['Air purifier', 'Water purifier'],
  },
  {
    name: '华安装饰工程',
    every: 50,
    buys: ['Hob', 'Range hood', 'Water heater'],
  },
  { name: 'Pinewood Offices', every: 90, buys: ['Laptop', 'Microwave oven'] },
];

const SURNAMES =
  'Chen Zhou Sun Wang Li Zhang Liu Yang Huang Zhao Wu Xu Ma Zhu Hu Guo Luo Zheng Liang Xie Han Feng Deng'.split(
    ' ',
  );
const GIVEN_NAMES =
  'Yu Lan Hao Min Jie Fang Qiang Ting Kai Xin Rui Ning Ping Yue Chao Juan Wen Dan Bin'.split(
    ' ',
  );
const CHINESE_NAMES = ['王建国', '李娜', '张秀英', '刘志强', '陈晓燕', '杨帆'];
const STREETS = [
  'Willow Road',
  'Lotus Street',
  'Garden Lane',
  'Canal Road',
  'Plum Avenue',
  'Station Road',
];

export const HOUSEHOLD_COUNT = SURNAMES.length * GIVEN_NAMES.length;

export const contactDetails = index => ({
  phone: `100 555${index % 10} ${String((index * 7919) % 10_000).padStart(4, '0')}`,
  address: `${((index * 37) % 280) + 1} ${STREETS[index % STREETS.length]}`,
});

/** The lists' lengths share no factor, so every index has a name of its own. */
export const household = index => ({
  name:
    (index % 20 === 7 && CHINESE_NAMES[(index - 7) / 20]) ||
    `${SURNAMES[index % SURNAMES.length]} ${GIVEN_NAMES[index % GIVEN_NAMES.length]}`,
  ...contactDetails(index),
});
