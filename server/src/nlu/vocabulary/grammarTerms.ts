import { combinePhrases } from './phrases.ts';
import { HOW_TO_REACH } from './transportTerms.ts';

const RELATIVES = `mum, mums, mom, moms, mother, mothers, dad, dads, parents, grandma, grandmas,
  grandpas, ah ma, ah mas, ah gong, friend, friends, sisters, brothers, aunties, uncles, in laws, gf,
  gfs, bf, bfs, girlfriends, boyfriends, 妈妈, 爸爸, 妈, 父母, 爸妈, 阿嬷, 阿公, 奶奶, 爷爷, 外婆, 婆婆,
  朋友, 姐姐, 哥哥, 妹妹, 弟弟, 儿子, 女儿, 阿姨, 男朋友, 女朋友, 娘`;

/** Phrases that relate the places and numbers of a question to each other. */
export const GRAMMAR_TERMS = {
  from: `from, frm, fr, fm, leave, leaving, leaves, start, starting, starts, starting point,
    depart, departing, origin, between, out of, board, boarding, set off, setting off, stay,
    staying, live, living, stuck, stranded, just left, just landed, landed, pickup, just reached,
    just arrived, just got to, coming from, come from, based, pick up, get on, boarded,
    leaving from, form, fro, fom, src, 从, 由, 自, 起点, 出发地, 出发点, 住, 住在, 离开, 困在,
    卡在, 刚到, 刚下, 刚出, 刚离开`,
  to: `to, down to, over to, too, til, till, into, go, goes, going, goin, gg, gng, goto, get to,
    getting to, reach, reaching, arrive, destination, dest, head, heading, headed, head for,
    leave for, leaving for, visit, visiting, back, end, ending, alight, drop, get off, be at,
    be in, get back, go back, going back, head back, return to, returning to, make it to,
    get down, alighting, end up, enroute to, otw to, on my way to, ${HOW_TO_REACH}, 到, 去, 至,
    回, 回到, 回去, 去到, 前往, 抵达, 到达, 目的地, 终点, 赶去, 赶到, 过去, 要到, 直达, 进, 返回,
    赶往, 赶回, 去往, 送到, 进入, 搭到, 坐到, 开去, 驾去, 直通`,
  via: `via, thru, through, 经由`,
  between: `between, 之间`,
  towards: `towards, toward, twds, bound for, in the direction of, direction of, twd,
    heading towards, 往, 开往, 朝, 向`,
  /** Follows the origin. */
  departs: `出发, 上车, 起程, 启程, 出门, 过去, 过来, 动身, 开始走, 那边过去, 这边过去, 上巴士`,
  /** Follows the destination. */
  arrives: `how to go, how go, how to get there, 下车, 怎么去, 怎样去, 如何去, 怎么走, 怎样走,
    怎么过去`,
  arriveVerb: `reach, reaching, arrive, arriving, be at, be in, be there, get there, 到达, 抵达,
    赶到, 要到`,
  at: `at, in, on, outside, inside, along, in front of, 在, 于, 位于`,
  near: `near, nearby, nearest, nearer, closest, close to, close by, next to, near to, beside,
    around, ard, arnd, nr, vicinity, surrounding, walking distance, walkable, in the area,
    this area, closer, neighbouring, round here, within walking distance, not far, 附近, 最近,
    周围, 周边, 旁边, 靠近, 最靠近, 就近, 一带, 邻近, 左近, 四周, 近, 这一带, 不远, 隔壁, 附件,
    付近, 周遭`,
  /** The phrases of `at`, `near` and `from` that only a place can follow. */
  placePreposition: `at, in, from, near, near to, close to, next to, beside, around`,
  placePostposition: `附近, 周围, 周边, 旁边, 一带, 那边, 楼下`,
  /** "Home" follows one of these without a "to". */
  homewardVerb: `get, getting, ride, travel, trip, rush, rushing`,
  /** Starts a later leg of a trip. */
  afterwards: `then, 再, 然后`,
  conjunction: `and, or, n, 和, 跟, 与, 或, 或者, 还是`,
  /** The "to" that follows one of these names no destination. */
  nearest: `nearest, closest, nearer, closer`,
  /** Also means "nearest". */
  recently: `最近`,
  here: `here, my location, current location, my current location, my position, current position,
    where i am, where im, this place, this stop, this bus stop, this station, my area, my side,
    where i stand, where we are, my current spot, my gps, my loc, current loc, over here,
    this location, 这里, 这边, 这儿, 我这, 我这里, 我这边, 我的位置, 当前位置, 现在的位置,
    目前的位置, 目前位置, 所在位置, 所在地, 这个站, 这站, 此处, 我在的地方, 我所在的位置,
    我现在的位置, 我的所在地, 本站, 这个车站, 这个巴士站`,
  nearMe: `near me, around me, close to me, near to me, next to me, closest to me, nearest to me,
    nearby me, near us, around us, near here, beside me, 我附近, 我的附近, 这附近, 我周围, 离我,
    我旁边, 我身边, 离这里, 我这附近`,
  outdoors: `outside, outdoors, outdoor, out there, jog, jogging, run, picnic, hike, hiking, exercise,
    外面, 户外, 室外, 出门, 跑步, 运动, 散步, 野餐, 爬山`,
  there: `there, that place, that station, that stop, 那里, 那边, 那儿, 那附近`,
  article: `the, a, my, our, 这个, 那个, 我的, 我`,
  self: `i, im, i am, am, we, we are, were, now, currently, still, standing, located, sitting, 我,
    我们, 人, 现在, 目前, 还, 正, 本人, 此刻`,
  /** A place that follows one of these is where the user has to be. */
  event: `meeting, meet, interview, appointment, appt, class, exam, concert, wedding, party,
    event, dinner, lunch, work, working, lecture, lesson, tuition, course, date, gathering, shift,
    match, movie, flight, conference, exhibition, checkup, meet me, collect, collecting, submit,
    attend, attending, 领取, 约, 约了, 开会, 面试, 上课,
    考试, 约会, 聚餐, 约我, 约好, 飞机, 航班, 班机`,
  followUp: `and, what about, how about, wat about, what abt, how abt, hbt, then, instead,
    what if, also, actually, i mean, i meant, make it, wad about, hw abt, wbt, same, same for, 呢,
    那, 那么, 改, 改成, 改为, 换成, 如果, 还有呢, 要是, 我是说`,
  refresh: `refresh, reload, again, update, updates, recheck, one more time, 刷新, 更新, 再查, 再看,
    再来, 又`,
  alternative: `alternative, alternatives, alternate, another way, how else, instead, other way,
    other ways, another route, other route, other routes, 替代, 别的, 其他办法, 其他方法,
    别的办法, 改搭, 其他路线, 别的路线`,
  negation: `no, not, dont, dun, don, do not, without, avoid, avoiding, cant, cannot, never, wont,
    except, skip, no need, instead of, rather not, prefer not, other than, 不, 不要, 不想, 不用,
    不会, 没, 没有, 别, 避开, 不能, 避免, 除了, 叫不到, 打不到, 拦不到`,
  reverse: `return, return trip, return journey, way back, back, reverse, other way,
    other way round, other way around, vice versa, swap, get back, go back, going back, head back,
    come back, coming back, 回程, 返程, 回来, 回去, 反过来, 倒过来, 返回, 回头, 反向, 反方向`,
  otherSide: `other side, opposite side, other direction, opposite direction, reverse direction,
    wrong side, wrong direction, across the road, across the street, other stop, wrong stop,
    other one, opposite one, 另一边, 另外一边, 反方向, 相反方向, 另一个方向, 对面方向, 另一个站,
    对面站, 另一头`,
  opposite: `opposite, across, across from, across the road, across the street, facing, 对面,
    斜对面, 对过, 正对面, 马路对面`,
  /** These can count anything, not only departures: "first day at work". */
  ordinal: `first, last, final, 最后`,
  before: `before`,
  after: `after`,
  block: `block, 大牌, 座, 栋`,
  /** Follows the number or letter that it labels: 123座, B出口. */
  labelSuffix: `座, 栋, 出口, 出入口, 入口`,
  /** These are a `personalName` only as a bare endpoint: "grandma to bedok". */
  personalNoun: `${RELATIVES}, tuition, class, studio, lab, uni, childcare, kindergarten, warehouse`,
  /** Ordinary words that often continue a place name: "NUS High". */
  nameWord: `high, hot, new, old, north, south, east, west, central, concert, public, green`,
  /** Ends a Chinese place name, known or not. */
  nameSuffix: `馆, 中心, 大厦, 大楼, 广场, 码头, 街, 园, 寺, 局, 院, 岛, 坊`,
  /** Names that only the user can locate. */
  personalName: `home, house, my place, office, work, workplace, company, school, gym, church,
    hostel, dorm, hotel, camp, 家, 家里, 住家, 公司, 办公室, 学校, 宿舍, 酒店, 上班, 做工,
    工作的地方, 住处, 工作地点, 上学, 上班的地方,
    ${combinePhrases(RELATIVES, 'house, home, place, 家')}`,
  /** A number before one of these is a quantity. */
  unit: `minute, minutes, min, mins, hour, hours, hr, hrs, day, days, week, weeks, month, months,
    year, years, yr, yrs, dollar, dollars, bucks, cent, cents, sgd, km, metres, meters, pax,
    people, ppl, persons, adults, kids, room, rooms, rm, degrees, percent, times, star, of us,
    buses, stops, seconds, secs, inch, inches, cm, gb, litres, grams, miles, pieces, pcs, eggs,
    marks, points, year old, years old, bags, stations, transfers, options, ways, 分, 分钟, 小时,
    钟头, 个, 天, 年, 岁, 块, 元, 毛, 位, 辆, 次, 度, 房, 公里, 米, 条, 间, 张, 只, 趟, 万, 千,
    楼, 件, 杯, 碗, 遍, 种, 首, 篇, 封, 秒, 周岁, 公斤, 斤, 寸, 本`,
  /** A number after one of these is not a bus service. */
  quantityPrefix: `$, top, level, floor, within, under, below, above, over, than, only, gate, berth,
    platform, psi, age, family of, group of, party of, 第, 超过`,
};
