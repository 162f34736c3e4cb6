import { defineStrings } from '../defineStrings';

export const about = defineStrings({
  en: {
    title: 'About Sampai',
    version: 'Version {{version}}',
    independenceTitle: 'An independent app',
    independence:
      'Sampai is independent. It is not affiliated with or endorsed by any government agency, transport operator or university.',
    estimates:
      'Arrival times, travel times, crowding, car park lots and forecasts are estimates. Leave a little extra time.',
    privacyTitle: 'Your privacy',
    privacy: {
      phone: {
        title: 'Kept on this phone',
        text: 'Your chats, bookmarks, places and card readings. There is no account and no cloud backup.',
      },
      questions: {
        title: 'Sent to get an answer',
        text: "Questions and searches go to Sampai's own server, which doesn't keep them. No outside AI service sees them.",
      },
      places: {
        title: 'Location is optional',
        text: 'If you allow it, your position goes with your questions. A saved place is sent as a map point, without its name or address.',
      },
      tracking: {
        title: 'No tracking',
        text: "There are no analytics, and the ads are Sampai's own.",
      },
    },
    creditsTitle: 'Data credits',
    credits: {
      transport: {
        title: 'Land Transport Authority',
        text: 'Buses, trains, fares, traffic, car parks, taxis and bicycle parking, through LTA DataMall',
      },
      environment: {
        title: 'data.gov.sg',
        text: 'Weather, air quality and hawker centres from NEA; public holidays from MOM',
      },
      addresses: { title: 'Singapore Land Authority', text: 'Addresses from OneMap' },
      map: {
        title: '© OpenStreetMap contributors',
        text: 'Streets, places and the Protomaps base map, under the Open Database Licence',
      },
      places: {
        title: 'Other sources',
        text: 'Places from Overture Maps and SFA; station exits from SMRT and SBS Transit; shuttle routes from NUS and NTU',
      },
    },
    licence: 'Government data is used under the Singapore Open Data Licence version 1.0.',
  },
  zh: {
    title: '关于到啦',
    version: '版本 {{version}}',
    independenceTitle: '独立应用',
    independence: '到啦是独立应用，与任何政府机构、交通业者或大学都没有关联，也未获其认可。',
    estimates: '到站时间、行程时间、拥挤程度、停车位和天气预报都只是预估，请多预留一点时间。',
    privacyTitle: '你的隐私',
    privacy: {
      phone: {
        title: '只存在这部手机',
        text: '聊天记录、收藏、常用地点和交通卡资料。不需要账户，也不会备份到云端。',
      },
      questions: {
        title: '为了回答而发送',
        text: '问题和搜索内容只发到到啦自己的服务器，不会被保存，也不会交给第三方人工智能服务。',
      },
      places: {
        title: '定位由你决定',
        text: '经你允许，位置才会随问题发送。常用地点只发送坐标，不含名称和地址。',
      },
      tracking: { title: '不追踪', text: '不收集使用数据，广告也只介绍到啦自己的功能。' },
    },
    creditsTitle: '数据来源',
    credits: {
      transport: {
        title: '陆路交通管理局',
        text: '巴士、地铁、车资、路况、停车场、德士和脚踏车停放处，来自 LTA DataMall',
      },
      environment: {
        title: 'data.gov.sg',
        text: '国家环境局的天气、空气质量和小贩中心资料；人力部的公共假期',
      },
      addresses: { title: '新加坡土地管理局', text: 'OneMap 的地址资料' },
      map: {
        title: '© OpenStreetMap 贡献者',
        text: '街道、地点和 Protomaps 底图，依开放数据库许可（ODbL）使用',
      },
      places: {
        title: '其他来源',
        text: 'Overture Maps 和食品局的地点；SMRT 和新捷运的地铁出口；国大和南大的校车路线',
      },
    },
    licence: '政府数据依《新加坡开放数据许可》1.0 版使用。',
  },
});
