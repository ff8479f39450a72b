// The words around the goods, by what they do in an order. An underscore stands
// for a space, and apostrophes are left out.

/** These say what is meant by the products that follow them. */
const LEADING_CUES = {
  want: `want need order ordering send take buy get give add bring deliver ship reserve book
    grab put purchase like wanna require include supply keep ill_have can_i_have can_we_have
    could_i_have could_we_have may_i_have well_have will_have let_me_have looking_for
    go_with go_for going_with decided_on settled_on chose dont_forget do_not_forget restock
    要 想要 需要 买 想买 订 订购 预订 定 来 拿 发 送 下单 采购 留 带 配 补 补货 别忘了 开 开单 買 訂`,
  more: 'more another extra additional 再 加 再加 再来 再要 再买 再拿 再送 再发 追加 多加 多要',
  change: `make_it make_that make_them make_the make_those change actually i_mean i_meant
    correction no_wait wait_no no_sorry sorry_no should_be update increase reduce bump only_need only_want
    改 不对 说错了 写错了 应该是 只要`,
  swap: 'swap replace switch',
  into: '换 换成 换为 改成 改为 改要',
  cancel: `cancel remove forget skip drop scrap scratch delete minus never_mind leave_out take_off take_out
    hold_off dont_need dont_want dont_send dont_order dont_add dont_include dont_ship do_not_need
    do_not_want do_not_send do_not_order do_not_include do_not_ship no_need no_longer_need
    no_longer_want wont_need wont_be_needing
    不要 不需要 不买 取消 去掉 删掉 退掉 别发 别送 不用发 不用送 减 减掉 少要`,
  deny: 'no not without except no_more 不用 不是',
  insteadOf: 'instead_of rather_than in_place_of',
  ask: `do_you_have do_u_have do_you_still_have do_you_sell do_you_stock do_you_carry have_you_got
    you_got got_any how_much price_of price_for price_on what_about how_about is_the are_the is_there does_the which whats what_is tell_me wondering interested_in
    有没有 请问 问一下 问下 看看 看一下`,
  remark: `bought purchased ordered already we_have weve_got we_also_have we_only_have we_still_have
    i_have ive_got i_had i_got we_got i_own my_old our_old the_old you_sent you_sold you_delivered
    you_installed thanks_for thank_you_for repair fix return returning take_away haul_away recommend love_the loving_the happy_with
    上次 之前 去年 已经 旧 旧的 家里的 家里有 还剩 只剩 剩 库存 库存还有 修 维修 推荐 买过 买的 订的 送来的 上个月`,
};

/** These say what was meant by the product before them. */
const TRAILING_CUES = {
  cancelled:
    'cancelled canceled not_needed no_longer_needed 不要了 不买了 先不要 算了 取消了 退了',
  declined: '不用了 不需要了',
  instead: 'instead',
  stocked:
    'in_stock left available remaining 有货 有现货 现货 有吗 还有吗 多少钱 什么价 怎么卖 怎么样',
  remarked: `broke broken died stopped leaking arrived works working out_of_stock sold_out
    坏了 不制冷 漏水 收到了 到了 很好用 挺好用 没货 缺货 卖完了 装好了`,
  described: 'is are was were has look seem sound 不错 很好 挺好 太贵',
};

const JOINTS = {
  stop: '. ! ? ; 。 but 但是 不过',
  and: `, 、 & and plus also then or as_well_as along_with
    和 跟 与 及 以及 还有 另外 然后 外加 加上 或者 同 同埋`,
  with: 'with w_/',
  for: 'for fit to_fit to_go_with 适用 适用于 用于',
  times: 'x × * ✖',
  quantity: 'qty quantity 数量',
  counter: `pc pcs piece unit set box nos ea pack pair carton roll item
    台 个 件 套 部 只 条 根 把 支 箱 盒 包 副 张 块 臺 個 條`,
  article: 'a an',
  each: 'each apiece 各 每样 每种 每款',
  confirm:
    'so ok okay confirm confirmed confirming noted recap total thats got_it 好的 确认 一共 总共 共 合计 收到',
};

/** Words that may stand in a bare order. */
const polite = `
  i id ill im we wed well us me you u ur your the this that these those them it of some any few several
  to would will can could may shall please pls plz kindly just only new brand_new same usual about around
  hi hello hey hiya dear morning good_morning good_afternoon good_evening thanks thank thx ty cheers
  yes yeah yep sure sorry oh um uh er erm hmm maybe lets too again both all model sku size colour color
  nice lovely cheap ones asap urgently urgent now
  我 我们 你 你们 您 你好 您好 在吗 请 麻烦 唔該 帮 帮忙 给 谢谢 多谢 的 了 吧 啊 呀 呢 哦 嗯 呃 哈 啦 吗 那 这 那个 这个
  那款 这款 那种 这种 那台 这台 就 也 还 先 都 想 是 好 行 对 新 新的 型号 一下 那就 就是 款`;

const grammar = `
  my our his her their its he she they him who whom whose what when where why how there here
  am be been being do does did done have had having got go going gone went come coming came make made
  dont doesnt didnt cant cannot wont isnt arent wasnt ive youre youll theyre hes shes theres should must might
  at by in on from into onto over under after before until till between near next last since during per via
  up down out off back away as if because than though while very really much many most less lot bit little
  still yet ever never always soon later early late today tomorrow tmrw tonight yesterday`;

/** Everyday words, which name no product unless the catalogue says so. */
const everyday = `
  afternoon evening
  night noon day week weekend month year hour minute min second sec moment time date holiday birthday christmas
  monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat sun
  january february march april june july august september october november december
  good great fine perfect awesome excellent wonderful brilliant best better bad happy glad welcome bye goodbye
  regard sincerely wish hope hoping lol haha wow btw fyi sir madam mr mrs ms miss dr mate boss guy team everyone
  know think thought say said tell told ask asked call called calling phone_me phone_you phone_us phone_call phone_number on_the_phone by_phone ring text message msg email mail reply
  see saw let wait waiting check talk speak meet meeting help try leave find found use used using
  love watch watching work doing getting looking thinking interested possible ready free busy open close closed
  price cost quote quotation invoice receipt bill discount deal offer deposit payment pay paid paying cash card
  budget amount subtotal tax vat balance due money account number ref reference note description product
  delivery delivered shipping shipped sent install installed installation pickup pick collect collection warranty
  address name customer client contact tel signature signed subject re fwd attached omitted media deleted edited
  home house flat apartment office shop store warehouse site hotel school restaurant kitchen bedroom room floor
  upstairs downstairs street road gate lift stair car van truck driver tenant landlord
  mum mom mother dad father wife husband son daughter kid child children parent friend family people person
  neighbour neighbor dog cat lunch dinner weather rain question favour favor problem issue worry rush hurry
  thing something anything everything nothing else other first idea chance photo picture list detail info
  right wrong enough anyway either way stock million
  他 她 他们 大家 老板 师傅 经理 先生 女士 小姐 阿姨 哥 姐 亲 客户 顾客 朋友 老婆 老公 妈 爸 孩子 人 家 家里 新房 店 店里
  公司 酒店 仓库 厨房 客厅 卧室 办公室 今天 明天 后天 昨天 早上 上午 中午 下午 晚上 周末 下周 本周 这周 上周 月 月底 小时 星期
  周一 周二 周三 周四 周五 周六 周日 时间 时候 现在 马上 尽快 最近 以后 之后 前 到 在 去 有 没 没有 不 能 会 可以 说 问 等 用
  什么 怎么 多少 几 哪 地址 电话 手机号 手机号码 姓名 联系 联系人 收货人 微信 送货 发货 到货 送到 发到 货 安装 上门 包邮 快递
  发票 开票 定金 订金 已付 付款 转账 钱 价格 单价 金额 优惠 便宜 折扣 补贴 保修 订单 订货单 送货单 销售单 清单 序号 品名 商品
  名称 规格 单位 备注 日期 签名 问题 事 东西 天气 吃饭 辛苦 再见 快乐 早上好 下午好 晚上好 不好意思 抱歉 没问题 知道 一起 一样
  一定 一直 过来 过去 起来 很 太 挺 真 左右 以内 大概 其他 别的 这些 这样 记得 如下 以下`;

export const TALK = {
  chat: grammar + everyday,
  polite,
  ...JOINTS,
  ...LEADING_CUES,
  ...TRAILING_CUES,
};

const EVERYDAY = new Set(everyday.split(/\s+/));

export const isEveryday = token => EVERYDAY.has(token?.text);
export const isTalk = token => token.type in TALK;
export const isLeadingCue = token => token.type in LEADING_CUES;
export const isTrailingCue = token => token.type in TRAILING_CUES;
