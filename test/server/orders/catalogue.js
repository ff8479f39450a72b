// A made-up shop with the traps of a real one: siblings, accessories named after
// what they fit, numbers and small words in names, and two scripts.
import { Catalogue } from '../../../server/ai/orders/matching/Catalogue.js';

// id: [name, brand, model, category]
const PRODUCTS = {
  fridgeX: ['Fridge X'],
  frost470: ['Frost 470 L fridge', 'Frost', 'FR470W', 'Refrigerators'],
  frost320: ['Frost 320 L fridge', 'Frost', 'FR320W', 'Refrigerators'],
  samsung: ['Samsung French Door Refrigerator', 'Samsung', 'RF28T5001SR'],
  freezer: ['Polar chest freezer 200L', 'Polar', 'CF-200'],
  tide10: ['Tide 10 kg washer', 'Tide', 'TW10', 'Laundry'],
  tide8: ['Tide 8 kg washer', 'Tide', 'TW08', 'Laundry'],
  lgWasher: ['LG Front Load Washing Machine WM3900HWA', 'LG'],
  lgDryer: ['LG Electric Dryer', 'LG', 'DLEX3900W'],
  dishwasher: ['Bosch Series 6 Dishwasher', 'Bosch', 'SHPM88Z75N'],
  tv65: ['Vista 65" QLED TV', 'Vista', 'VT65Q', 'TV and audio'],
  tv55: ['Vista 55" QLED TV', 'Vista', 'VT55Q', 'TV and audio'],
  soundbar: ['Echo soundbar', 'Echo', 'SB-210', 'TV and audio'],
  mount: ['TV wall mount'],
  hdmi: ['HDMI cable 2 m'],
  filter: ['Fridge water filter'],
  microwave: ['Panasonic 23L Microwave Oven', 'Panasonic', 'NN-ST34H'],
  blackKettle: ['Brew kettle 1.7 L black', 'Brew'],
  whiteKettle: ['Brew kettle 1.7 L white', 'Brew'],
  toaster: ['Black and Decker 4-slice toaster'],
  dyson: ['Dyson V15 Detect Cordless Vacuum', 'Dyson'],
  fryer: ['Ninja 6-in-1 Air Fryer', 'Ninja', 'AF300'],
  iphone: ['iPhone 15 128GB', 'Apple', '', 'Phones'],
  iphonePro: ['iPhone 15 Pro 256GB', 'Apple', '', 'Phones'],
  iphoneCase: ['Silicone case for iPhone 15'],
  ps5: ['Sony PlayStation 5', 'Sony', 'PS5'],
  xbox: ['Xbox One S'],
  thinkpad: ['Lenovo ThinkPad X1 laptop', 'Lenovo'],
  haier: ['海尔冰箱 BCD-470WDPG', '海尔'],
  midea: ['美的空调 KFR-35GW 1.5匹', '美的'],
  gree: ['格力云佳空调 3匹', '格力', 'KFR-72LW'],
  swan: ['小天鹅滚筒洗衣机 10公斤', '小天鹅', 'TG100V88'],
  rice: ['苏泊尔电饭煲 4L', '苏泊尔'],
  soy: ['九阳豆浆机', '九阳', 'DJ13B'],
  hood: ['老板油烟机', '老板', 'CXW-260'],
  heater: ['万和燃气热水器 16升', '万和'],
};

export function catalogueOf(products) {
  const catalogue = new Catalogue();
  for (const [id, [name, brand, model, category]] of Object.entries(products))
    catalogue.put({ id, name, brand, model, category });
  return catalogue;
}

export const shopCatalogue = catalogueOf(PRODUCTS);
