package vocabulary

var englishNumbers = valueTable{
	Cardinal: {
		0: `zero`, 1: `one, a single`, 2: `two`, 3: `three`, 4: `four`, 5: `five, oh five`, 6: `six`,
		7: `seven`, 8: `eight`, 9: `nine`, 10: `ten`, 11: `eleven`, 12: `twelve`, 13: `thirteen`,
		14: `fourteen`, 15: `fifteen`, 16: `sixteen`, 17: `seventeen`, 18: `eighteen`, 19: `nineteen`,
		20: `twenty`, 30: `thirty`, 40: `forty, fourty`, 50: `fifty`, 60: `sixty`, 70: `seventy`,
		80: `eighty`, 90: `ninety`,
	},
	NumberHomophone: {1: `won`, 2: `to, too`, 4: `for`, 8: `ate`},
	Multiplier:      {100: `hundred, a hundred`, 1000: `thousand, a thousand`},
	Ordinal: {
		1: `first`, 2: `second`, 3: `third`, 4: `fourth`, 5: `fifth`, 6: `sixth`, 7: `seventh`,
		8: `eighth`, 9: `ninth`, 10: `tenth`, 11: `eleventh`, 12: `twelfth`, 13: `thirteenth`,
		14: `fourteenth`, 15: `fifteenth`, 16: `sixteenth`, 17: `seventeenth`, 18: `eighteenth`,
		19: `nineteenth`, 20: `twentieth`, 30: `thirtieth`,
	},
	Collective: {2: `couple, pair`, 12: `dozen, dozens, doz`},
}

var englishAmounts = phraseTable{
	OrdinalSuffix: `st, nd, rd, th`,
	Half:          `half, half a|an, a half, half -, a half -, 1 / 2`,
	AndHalf:       `and a half`,
	Pair:          `pair`,
	Times:         `x, ×, *, times, qty, quantity`,
	Packaging: `bottle, bottles, box, boxes, jar, jars, can, cans, canister, canisters, tub, tubs, bag,
		bags, pack, packs, packet, packets, package, packages, pouch, pouches, tube, tubes, case, cases,
		container, containers, tin, tins, carton, cartons, unit, units, piece, pieces, pc, pcs, sets,
		item, items, capsules, pills, tablets, supplement, supplements, flavor, flavored, size, big,
		large, small, little, regular, set, pairs`,
	MeasureUnit: `ml, l, oz, g, gr, kg, mg, lb, lbs, ct, count, pack, %`,
	Currency:    `$, €, £, dollar, dollars, buck, bucks, usd, euro, euros`,
	CentsPrefix: `and, point`,
	Cents:       `cent, cents`,
	UnitPricePrefix: `at, @, price, priced at, unit price, at a price of, each, each at|for,
		each one at|for`,
	UnitPriceSuffix: `each, each one, ea, / ea|each|unit, apiece, a pop, per,
		a|per piece|unit|bottle|box|jar|bag|pack|can|tub|tube|item`,
	TotalPrefix: `for, total, total of|is|was, for a total of, totaling, came to, =`,
	TotalSuffix: `total, in total|all, altogether, all together, for both|all|everything`,
	PaymentVerb: `paid, paid me, gave me, charged, charged her|him|them, venmoed|zelled|transferred me`,
	ListWord: `product, products, name, date, came, came|stopped|swung|dropped by|in|over, closed, sell,
		x, order, purchase`,
	PaymentMethod: `cash, card, credit, debit, venmo, zelle, paypal, cashapp, transfer`,
	Deferral:      `will, shell, hell, theyll, pays, paying, to pay, delivering, delivery, picking up, due, owes`,
	Adjustment:    `off, %, percent, discount, discount of, shipping, tip, tax, deposit, down, owes, owes me`,
}

var englishCalendarValues = valueTable{
	RelativeDay: {
		-2: `day before yesterday`, -1: `yesterday`, 0: `today, todays, earlier|later today`,
		1: `tomorrow, tomorrows, 2 morrow|moro|mrw, next|following day`, 2: `day after tomorrow`,
	},
	RelativeNight: {-2: `night before last`, -1: `last night`, 0: `tonight, later tonight, 2 nite`},
	Holiday: {
		101: `new year|years day`, 214: `valentine|valentines day`, 229: `leap day`,
		1224: `christmas eve`, 1225: `christmas day, on christmas`, 1231: `new year|years eve`,
	},
	Weekday: {
		0: `monday, mon`, 1: `tuesday, tue, tues`, 2: `wednesday, wed, weds`,
		3: `thursday, thu, thur, thurs`, 4: `friday, fri`, 5: `saturday, sat`, 6: `sunday, sun`,
	},
	Month: {
		1: `january, jan`, 2: `february, feb`, 3: `march, mar`, 4: `april, apr`, 5: `may`,
		6: `june, jun`, 7: `july, jul`, 8: `august, aug`, 9: `september, sep, sept`,
		10: `october, oct`, 11: `november, nov`, 12: `december, dec`,
	},
	MinuteUnit: {1: `minute, minutes, min, mins`, 15: `quarter of an hour`, 60: `hour, hours, hr, hrs, h`},
	DayUnit:    {1: `day, days`, 7: `week, weeks, wk, wks`, 14: `fortnight`},
	MonthUnit:  {1: `month, months, mo`, 12: `year, years`},
	RelativePrefix: {
		-1: `last, past, this past, previous`,
		0:  `this, current`,
		1:  `next, coming, upcoming, following, this coming|upcoming|next`,
	},
	OffsetPrefix: {1: `in, within, after`},
	OffsetSuffix: {-1: `ago, back`, 1: `from now, later`},
	OffsetAnchor: {-1: `before`, 1: `from, after`},
	Meridiem:     {0: `am, a m`, 12: `pm, p m, p`},
	NamedHour:    {0: `midnight`, 12: `noon, midday, noonish, lunchtime, lunch time`},
	DayPeriod: {
		9: `morning, am, first thing`, 15: `afternoon, pm`,
		19: `evening, night, eod, end of day, end of the day`,
	},
	Meal:       {9: `breakfast`, 19: `dinner`},
	MinuteWord: {15: `quarter, a quarter`, 30: `half`},
}

var englishCalendar = phraseTable{
	MonthEnd:        `end of, at end of, at the end of, last day of`,
	DatePreposition: `on, for, by, before, until, due`,
	DateArticle:     `the`,
	DayNumberPrefix: `on, on the`,
	DateSeparator:   `/, -`,
	TimePreposition: `at, @, by, for, before, after, around`,
	Approximation:   `around, about, like, approximately, exactly`,
	HourSuffix:      `oclock, o clock, sharp, ish`,
	PeriodPrefix:    `in the, at, during the, early, late, in the early|late, early|late in the, by`,
	MinutesPast:     `past, after`,
	MinutesTo:       `to, till, til, before`,
	RangePrefix:     `from, between`,
	RangeSeparator:  `to, -, until, till, til, and, or`,
}
