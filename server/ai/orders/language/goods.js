// The words of the trade. Synonyms run up to a comma or the end of the line.
// An underscore stands for a space, and plurals need no entry.

const kind = `
  fridge refrigerator fridge_freezer refrigerator_freezer frig 冰箱 电冰箱 雪柜 雪櫃
  freezer deep_freeze 冰柜 冷柜
  washer washing_machine clothes_washer laundry_machine wash_machine 洗衣机 洗衣機
  dryer drier tumble_dryer clothes_dryer 烘干机 干衣机 乾衣機
  dishwasher dish_washer dishwashing_machine 洗碗机 洗碗機
  tv tvs television telly hdtv tv_set 电视 电视机 彩电 電視 電視機
  aircon air_con air_conditioner air_conditioning ac acs a_c 空调 空調 冷气机 冷氣機
  microwave microwave_oven 微波炉 微波爐
  oven 烤箱 电烤箱
  hob cooktop cook_top stovetop 灶 灶具 炉灶 灶台
  cooker stove range
  hood range_hood cooker_hood extractor extractor_hood 油烟机 抽油烟机 吸油烟机 烟机
  water_heater geyser boiler 热水器 熱水器
  heater radiator 取暖器 电暖器 暖风机
  fan 风扇 电风扇 电扇 風扇
  air_purifier air_cleaner 空气净化器 净化器
  water_purifier 净水器 净水机
  humidifier 加湿器
  dehumidifier 除湿机
  vacuum vacuum_cleaner vac hoover 吸尘器 吸塵器
  kettle electric_kettle 水壶 电水壶 热水壶 电热水壶 烧水壶
  toaster 多士炉 烤面包机
  rice_cooker 电饭煲 电饭锅 饭煲 電飯煲
  pressure_cooker 压力锅 电压力锅 高压锅
  air_fryer fryer 空气炸锅 炸锅
  blender liquidiser 搅拌机 破壁机 料理机
  juicer 榨汁机
  mixer 厨师机
  coffee_machine coffee_maker espresso_machine espresso_maker 咖啡机
  grill barbecue bbq 烧烤炉
  iron 熨斗 电熨斗 挂烫机
  hair_dryer hair_drier blow_dryer 吹风机 电吹风 风筒
  shaver razor 剃须刀 刮胡刀
  toothbrush tooth_brush 牙刷
  phone smartphone smart_phone cell_phone mobile_phone telephone 手机 手機
  laptop notebook notebook_computer laptop_computer 笔记本 笔记本电脑 手提电脑
  computer 电脑 台式机 電腦
  tablet 平板 平板电脑
  monitor 显示器
  printer 打印机
  router 路由器
  projector 投影仪 投影机
  camera 相机 照相机
  camcorder 摄像机
  speaker loudspeaker 音箱 音响
  soundbar sound_bar 回音壁
  headphone headset earphone earbud earset 耳机 耳機
  smartwatch smart_watch 手表`;

const accessory = `
  cable cord lead 线 数据线 连接线 线缆
  mount bracket 挂架 支架 壁挂架
  stand pedestal 底座
  remote remote_control 遥控器 遥控
  filter 滤芯 滤网 过滤器
  hose pipe 管 水管 软管
  case cover 壳 保护壳 保护套
  charger 充电器 充电头
  adapter adaptor 适配器 转接头
  battery 电池
  cartridge 墨盒 硒鼓
  bag 袋
  controller gamepad 手柄
  protector 贴膜 钢化膜
  kit 套件`;

const colour = `
  black blk 黑 黑色
  white wht 白 白色
  silver 银 银色
  grey gray 灰 灰色
  red 红 红色
  blue 蓝 蓝色
  green 绿 绿色
  pink 粉色 粉红色
  gold 金色
  purple violet 紫色
  yellow 黄色
  orange 橙色
  brown 棕色
  cream beige bisque 米色
  stainless stainless_steel inox 不锈钢`;

// Other brands are learnt from the catalogue. These go by two names.
const brand = `
  haier 海尔 海爾, midea 美的, gree 格力, hisense 海信, xiaomi 小米, huawei 华为
  samsung 三星, sony 索尼, panasonic 松下, siemens 西门子, bosch 博世, apple 苹果
  philips 飞利浦, dyson 戴森, lenovo 联想, dell 戴尔, hp 惠普, canon 佳能
  toshiba 东芝, hitachi 日立, daikin 大金, whirlpool 惠而浦, electrolux 伊莱克斯
  little_swan 小天鹅, supor 苏泊尔, joyoung 九阳, galanz 格兰仕, skyworth 创维
  fotile 方太, casarte 卡萨帝, ronshen 容声, ecovacs 科沃斯, lg lg_electronics
  aux 奥克斯, changhong 长虹, konka 康佳, miele 美诺, beko 倍科, tcl`;

const edition = `
  pro professional, max, mini, ultra, lite, se, xl`;

const feature = `
  front_load front_loading front_loader 滚筒
  top_load top_loading top_loader 波轮
  side_by_side 对开门 双开门
  inverter 变频
  wireless cordless 无线
  bluetooth 蓝牙
  gas 燃气 煤气 天然气
  electric 电动
  smart 智能
  robot robotic 机器人 扫地机 扫地机器人
  wifi wi_fi, hdmi, usb, ethernet, hepa, 4k uhd ultra_hd, mini_led, combo combination, machine
  wall, big large, small, compact, quiet 静音, digital, portable 便携, 节能, 家用, 全自动`;

const unit = `
  inch ins " ” ′_′ '_' 寸 英寸 吋
  l litre liter ltr 升
  kg kgs kilo kilogram 公斤 千克
  m metre meter 米
  cuft cu_ft cu_._ft cu_ft_. cu_._ft_. cf cubic_feet cubic_foot
  ft foot feet ' ’
  w watt 瓦
  gb g gig
  cm 厘米, mm, ml, tb, mb, kw, v volt, hz, ghz, mah, btu, rpm, lb lbs
  qt quart, mp megapixel, 匹 horsepower, ton, door 门, burner, zone, slice
  port, channel, disc, cup, speed, way, star, place place_setting, 级`;

export const GOODS = { kind, accessory, colour, brand, edition, feature, unit };
