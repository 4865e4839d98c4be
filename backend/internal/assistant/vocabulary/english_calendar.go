package vocabulary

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
	MonthEnd: `end of, at end of, at the end of, last day of`,
	DatePreposition: `on, for, by, before, until, due, beginning|start|middle of,
		at|in the beginning|start|middle of, sometime`,
	Recurrence:      `every, every other`,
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
