function splitList(list: string): string[] {
  return list.split(/,\s*/);
}

/** A place saved under any name of a group also matches the other names of that group. */
export const SYNONYM_GROUPS = [
  'home, my house, my place, 家, 我家, 家里, 家裡, 住家',
  'office, work, workplace, 公司, 办公室, 辦公室, 上班, 做工',
  'school, 学校, 學校',
].map(splitList);

/** Names that also occur inside public names and categories, so their context decides a match. */
export const COMMON_NOUNS = [
  ...SYNONYM_GROUPS.flat(),
  ...splitList(`house, gym, church, temple, mosque, market, club, camp, campus, hotel, hostel, hall,
    hospital, clinic, library, park, mall, shop, studio, condo, pool, airport, station, bank,
    教堂, 酒店, 医院, 诊所, 巴刹, 图书馆, 公园, 健身房, 机场`),
];

/** In "bus home" and "taxi home", "home" is an adverb that means "to home". */
export const VEHICLE_WORDS = splitList('bus, buses, train, mrt, lrt, taxi, cab, grab, fare');

/** The words that end no public name, so that whatever follows them starts a clause. */
export const INTERJECTIONS = splitList(`wah, wa, walao, walau, wahlau, eh, oi, oh, ah, aiya, aiyo,
  aiyah, aiyoh, alamak, sian, lah, leh, lor, hor, sia, hi, hey, hello, yo, bro, sis, ding, sampai,
  ok, okay, so, but, also, just, actually, anyway, btw, hmm, um, er, erm, yes, ya, yeah, no, sorry,
  oops, wait, quick, urgent, help, please, pls, plz, thanks, thx, morning, evening, night,
  哇, 喂, 嗨, 哎, 唉, 呀, 啊, 啦, 哦, 嗯, 那, 那么, 你好, 请问, 請問, 谢谢`);

/** The words that make "home" a public place or somebody else's: "nursing home", "Tom's home". */
export const HOME_QUALIFIERS = splitList(`nursing, care, welfare, aged, elderly, senior, seniors,
  folk, folks, adult, children, boys, girls, funeral, mission, christian, methodist, saints, cheshire,
  lions, metta, moral, sunlove, sunnyville, thk, japan, nippon, anybody, anyone, s, his, her, their,
  your, mum, mums, mom, moms, mother, mothers, dad, dads, father, fathers, parents, ma, ahma, gong,
  grandma, grandmas, grandpa, grandpas, grandmother, grandfather, grandparents, auntie, aunty, aunt,
  uncle, sister, brother, son, daughter, cousin, law, laws, friend, friends, bf, gf, boyfriend,
  girlfriend`);

/** The words after which "work" is a place and not a verb. */
export const PREPOSITIONS = splitList(`to, 2, from, frm, fr, at, in, near, nearby, around, ard,
  outside, opposite, opp, beside, behind, towards, between, and, or, via, for, about, my, our, go,
  going, goin, gg, goto, reach, reaching, leave, leaving, after, then`);

/** The words that can precede a saved place, unlike "post" in "post office" or 宜 in 宜家. */
export const LEADING_WORDS = [
  ...PREPOSITIONS,
  ...VEHICLE_WORDS,
  ...splitList(`the, is, me, us, back, get, getting, goes, head, heading, return, come, arrive, be,
    way, route, directions, trip, travel, journey, ride, drive, driving, walk, walking, cycle, long,
    far, time, eta, weather, rain, raining, forecast, psi, haze, food, makan, eat, parking, carpark,
    stop, stops, now, today, tonight, tomorrow, tmr, later, am, pm, hows, whats, wheres, if, when, how,
    check, plan, show, mean, meant, want, need, much, fastest, cheapest,
    回, 到, 去, 从, 從, 在, 离, 離, 至, 往, 由, 返, 达, 達, 近, 开, 和, 跟, 我, 我的, 我们, 问, 查,
    今天, 明天, 今晚, 明早, 早上, 中午, 下午, 晚上, 点, 点半, 等下, 一下, 巴士, 地铁, 德士, 车`),
];

/** The words that continue a common noun into another name or a search: "home team", 家乐福. */
export const CONTINUATIONS = splitList(`team, affairs, of, for the aged, for the elderly, depot,
  fix, decor, furniture, furnishing, furnishings, gallery, supplies,
  appliances, cooked, made, based, taste, cafe, bar, bistro, kitchen, eatery, space, tower, nursing,
  permit, pass, holiday, holidays, hours, connector, rd, road, st,
  street, ave, avenue, lane, blvd, near me, 乐福, 具, 私, 俬, 居, 电, 庭, 园, 乡, 常, 人, 族, 假期`);
