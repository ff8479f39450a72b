import AirVent from 'lucide-react-native/icons/air-vent';
import Boxes from 'lucide-react-native/icons/boxes';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Cable from 'lucide-react-native/icons/cable';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Laptop from 'lucide-react-native/icons/laptop';
import Microwave from 'lucide-react-native/icons/microwave';
import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Scissors from 'lucide-react-native/icons/scissors';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import Tablet from 'lucide-react-native/icons/tablet';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { size } from '../theme';
import { IconTile } from './IconTile';

// A shop names its own categories, so they are told by their words. The first match wins.
const KINDS = [
  [Cable, /accessor|cable|配件/i],
  [Boxes, /bundle|套装/i],
  [Utensils, /dish|洗碗/i],
  [Scissors, /personal|hair|shav|个护|吹风|剃须/i],
  [Refrigerator, /fri[dg]|freez|冰/i],
  [WashingMachine, /wash|dryer|洗衣|烘干/i],
  [Tv, /\btvs?\b|televis|电视/i],
  [Speaker, /sound|speaker|audio|headphone|音|耳机/i],
  [ShowerHead, /heater|bath|热水|浴/i],
  [Droplets, /water|humid|净水|湿/i],
  [AirVent, /\bair\b|hood|空调|净化|烟机/i],
  [Flame, /hob|stove|灶/i],
  [Microwave, /microwave|oven|微波|烤/i],
  [CookingPot, /kitchen|cook|kettle|厨|锅|壶/i],
  [BrushCleaning, /vacuum|clean|吸尘|扫地/i],
  [Smartphone, /phone|手机/i],
  [Tablet, /tablet|平板/i],
  [Laptop, /laptop|computer|电脑|笔记本/i],
  [Printer, /print|office|打印|办公/i],
];

export function ProductIcon({ product: { category, name }, side = size.tile }) {
  const [icon] = KINDS.find(([, words]) => words.test(category || name)) ?? [
    Package,
  ];
  return <IconTile icon={icon} side={side} />;
}
