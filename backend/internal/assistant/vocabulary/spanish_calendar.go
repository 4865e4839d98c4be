package vocabulary

var spanishCalendarValues = valueTable{
	RelativeDay: {
		-2: `antier, anteayer, antes de ayer, ante ayer`, -1: `ayer, dia de ayer`,
		0: `hoy, hoy mismo|dia, dia de hoy, esta madrugada`, 1: `manana, manana mismo, dia de manana, dia siguiente`,
		2: `pasado manana`, 7: `de hoy en ocho|8`, 14: `de hoy en quince|15`,
	},
	RelativeNight: {-2: `anteanoche, antenoche, antes de anoche`, -1: `anoche`},
	Holiday: {
		101: `en ano nuevo`, 106: `dia de reyes`, 214: `dia de san valentin`, 1224: `nochebuena, en nochebuena`,
		1225: `dia de navidad, en navidad`, 1231: `nochevieja, en nochevieja`,
	},
	Weekday: {
		0: `lunes, lun`, 1: `martes`, 2: `miercoles, mie, mier`, 3: `jueves, jue`,
		4: `viernes, vie, vier`, 5: `sabado, sab`, 6: `domingo, dom`,
	},
	Month: {
		1: `enero, ene`, 2: `febrero, feb`, 3: `marzo, mar`, 4: `abril, abr`, 5: `mayo, may`,
		6: `junio, jun`, 7: `julio, jul`, 8: `agosto, ago`, 9: `septiembre, setiembre, sep, sept`,
		10: `octubre, oct`, 11: `noviembre, nov`, 12: `diciembre, dic`,
	},
	MinuteUnit: {
		1: `minuto, minutos, minutitos, min, mins`, 15: `cuarto|cuartos de hora`,
		60: `hora, horas, horita, horitas, hr, hrs, hs, h`,
	},
	DayUnit:   {1: `dia, dias`, 7: `semana, semanas, semanita`},
	MonthUnit: {1: `mes, meses`, 12: `ano, anos`},
	RelativePrefix: {
		-1: `pasado, pasada, ultimo, este pasado`,
		0:  `este, esta`,
		1:  `proximo, proxima, siguiente, este proximo, la otra`,
	},
	RelativeSuffix: {
		-1: `pasado, pasada, anterior, que paso`,
		1:  `que viene|entra|sigue, proximo, proxima, siguiente, entrante`,
	},
	OffsetPrefix: {-1: `hace`, 1: `en, dentro de, de aqui|aca a, despues de`},
	OffsetSuffix: {-1: `atras`, 1: `despues, a partir de ahora, desde ahora`},
	OffsetAnchor: {-1: `antes de|del`, 1: `despues de|del, a partir de|del, desde`},
	Meridiem:     {0: `am, a m, de|en|por la madrugada`, 12: `pm, p m, del mediodia|dia, del medio dia`},
	NamedHour:    {0: `medianoche, media noche`, 12: `mediodia, medio dia`},
	DayPeriod: {
		9:  `manana, mananita, temprano, tempranito, primera hora`,
		15: `tarde, tardecita`,
		19: `noche, nochecita, fin|final del dia`,
	},
	Meal:       {9: `desayuno, desayunar`, 19: `cena, cenar, ceno`},
	MinuteWord: {15: `cuarto, un cuarto`, 30: `media`},
}

var spanishCalendar = phraseTable{
	MonthEnd: `fin|final|finales|fines de|del, a|al fin|final|finales|fines de|del, ultimo dia de|del`,
	DatePreposition: `para, de, del, hasta, antes de|del,
		a principios|principio|inicios|mediados de|del`,
	Recurrence:  `cada, todos los, todas las`,
	DateArticle: `el, la, dia`,
	DayNumberPrefix: `el, del, dia, el|del dia, este, lunes, martes, miercoles, jueves, viernes, sabado,
		domingo`,
	DateSeparator: `/, -`,
	TimePreposition: `a|para|sobre|hacia|tipo|de las|la, alas, tipo, antes|despues de las|la,
		como|tipo a las|la, a eso de las|la, alrededor de las|la`,
	Approximation:  `como, unos, unas, aproximadamente, mas o menos`,
	HourSuffix:     `en punto, horas, hrs, hr, hs, h`,
	PeriodPrefix:   `por|en|de|a|x|para la, de, al, a, muy, bien`,
	MinutesTo:      `para las|la`,
	PlusMinutes:    `y, con, h`,
	MinusMinutes:   `menos`,
	RangePrefix:    `de, entre, desde, entre|desde las|la`,
	RangeSeparator: `a, -, y, o, a|y|hasta las|la`,
}
