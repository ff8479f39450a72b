// More model-labelled messages, in the form of messages.js: longer and less tidy.
export const CHATS = {
  'chat exports and e-mails': [
    [
      '1/6/27, 9:14 AM - Messages and calls are end-to-end encrypted. No one outside of this chat can read them.\n1/6/27, 9:15 AM - +1 415 555 0132: Morning Dave\n1/6/27, 9:16 AM - +1 415 555 0132: <Media omitted>\n1/6/27, 9:16 AM - +1 415 555 0132: we are fitting out 6 flats, so 6 of the Bosch dishwashers and 6 microwaves\n1/6/27, 9:20 AM - Dave: No problem 👍',
      '6 dishwasher, 6 microwave',
    ],
    [
      'Priya Nair, [06.01.27 18:02]\nhey can u put aside 1 dyson v15 for me\n\nPriya Nair, [06.01.27 18:03]\noh and 2 of those ninja airfryers',
      '1 dyson, 2 fryer',
    ],
    [
      'From: buyer@lakeview.example\nSubject: PO 44817\n\nDear Mr Zhou,\n\nFurther to our call, please supply the following:\n\n• Vista 55" QLED TV – 24 units\n• TV wall mount – 24 units\n• Brew kettle (white) – 30 units\n\nPayment terms 30 days.\n\nKind regards,\nAnne Wu\nLakeview Hotel, 18 Harbour Road\nTel: 020 7946 0018',
      '24 tv55, 24 mount, 30 whiteKettle',
    ],
    [
      'Tom Frost: Hi there\nShop: Hello Tom!\nTom Frost: 1 chest freezer pls\nShop: We also have the Samsung fridge on offer\nTom Frost: no thanks',
      '1 freezer',
    ],
    [
      '张伟\n2027年01月06日 14:20\n在吗\n\n张伟\n2027年01月06日 14:21\n格力三匹的要两台，再拿四个苏泊尔电饭煲\n\n张伟\n2027年01月06日 14:22\n[图片]',
      '2 gree, 4 rice',
    ],
    [
      '李姐：小王，帮我订5台美的空调\n小王：好的李姐，5台美的空调，还要别的吗？\n李姐：不用了',
      '5 midea',
    ],
    [
      '🛒 ORDER 🛒\n✅ PS5 x1\n✅ HDMI x3\n📍 22 Mill Lane\n📞 07700 900123',
      '1 ps5, 3 hdmi',
    ],
    [
      'Item,Qty,Price\nEcho soundbar,4,199\nFridge water filter,12,25',
      '4 soundbar, 12 filter',
    ],
  ],
  questions: [
    [
      'How much is the Dyson?\nIt is 499.\nOk I’ll have one. And how much is the Xbox?',
      '1 dyson',
    ],
    ['Could you quote me for 8 LG dryers?', '8 lgDryer'],
    ['What time do you close on Saturday?', ''],
    ['I want some hdmi cables\nHow many?\n15', '15 hdmi'],
    ['does the wall mount fit a 65 inch? if so send 2', '2 mount'],
    ['小天鹅洗衣机多少钱一台？\n2599\n行，要两台', '2 swan'],
    ['你们几点关门？可以刷卡吗？', ''],
  ],
  corrections: [
    ['5 toasters\nsorry I meant 6', '6 toaster'],
    [
      '3 soundbars and 2 microwaves. On second thoughts change the soundbars to 4',
      '4 soundbar, 2 microwave',
    ],
    [
      '2 Frost 320 fridges please\nCan you swap the Frost 320 for the Frost 470?',
      '2 frost470',
    ],
    ['I need 3 air fryers, not 2', '3 fryer'],
    ['10 water filters, 1 toaster\nremove 4 filters', '6 filter, 1 toaster'],
    ['one dishwasher\nand another one for my sister', '2 dishwasher'],
    ['要3台美的空调\n美的换成格力吧', '3 gree'],
    ['电饭煲10个，豆浆机5个\n电饭煲改成8个', '8 rice, 5 soy'],
  ],
  negations: [
    ["Don't send the soundbar, just the Vista 65", '1 tv65'],
    ['2 PS5s, no cables', '2 ps5'],
    ["We don't need any more kettles. 4 toasters will do.", '4 toaster'],
    ['1 LG washer and 1 LG dryer\nhmm forget the dryer for now', '1 lgWasher'],
    ['海尔冰箱一台，热水器一台\n热水器不要了', '1 haier'],
    ['不要格力的，要两台美的空调', '2 midea'],
    ['上个月买的洗衣机有点响，能来看看吗', ''],
  ],
  dictation: [
    [
      'okay so the customer wants a samsung fridge and uh two of the tide eight kilo washers and also a soundbar',
      '1 samsung, 2 tide8, 1 soundbar',
    ],
    [
      'three microwaves no wait four microwaves and one toaster',
      '4 microwave, 1 toaster',
    ],
    [
      'give me one w m thirty nine hundred and two iphone fifteen pro',
      '1 lgWasher, 2 iphonePro',
    ],
    ['i need to air fryers and for hdmi cables', '2 fryer, 4 hdmi'],
    ['one hundred and twenty hdmi cables delivery on the fifth', '120 hdmi'],
    [
      '嗯那个帮我开一台一点五匹的美的空调然后十公斤的小天鹅两台',
      '1 midea, 2 swan',
    ],
  ],
  'mixed scripts': [
    ['iPhone15 Pro来2部，PS5一台，thx', '2 iphonePro, 1 ps5'],
    ['麻烦send 3个Dyson吸尘器到公司', '3 dyson'],
    ['65寸Vista电视×2，HDMI线5根', '2 tv65, 5 hdmi'],
    ['唔該要兩部海爾雪櫃同一個電飯煲', '2 haier, 1 rice'],
  ],
};
