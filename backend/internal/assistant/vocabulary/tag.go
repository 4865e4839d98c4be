package vocabulary

// Tag is the language-independent meaning of a phrase. Rules refer to tags, never to words.
type Tag int

// Grammar.
const (
	Determiner        Tag = iota // the, my
	IndefiniteArticle            // a, an
	Pronoun                      // she, le
	FirstPerson                  // me
	Clitic                       // stands between a subject and its verb: me, se, has
	Copula                       // is
	Preposition                  // any preposition without a more specific tag
	Conjunction                  // and, plus
	ClauseBreak                  // but, because
	Adverb                       // just, also
	Of                           // of
	With                         // with
	Recipient                    // to
	Beneficiary                  // for
	ObjectMarker                 // the Spanish personal "a"
	Topic                        // about
	Complementizer               // the "to" or "that" after a command
	Particle                     // the "in" of pencil Ana in
	NameArticle                  // may precede a first name: la
	NameConnector                // optional inside a name: the "de" of Batido de Fresa
	Honorific                    // Mrs., doña
	Relation                     // neighbor, client
	Relatives                    // kids, hijos
	PersonalVerb                 // its subject is a person: arrives, cumple años
	Homonym                      // a common word that is also a name: bill, luz
	CommonWord                   // never the name of an unknown person or product
	Idiom                        // a phrase whose words lose their own tags: sold out
)

// Conversation.
const (
	Greeting Tag = iota + 100
	Thanks
	Help
	Filler        // hey, um
	Correction    // no wait, I mean
	Wish          // I would like
	PoliteRequest // can you, please
)

// Requests.
const (
	SellVerb        Tag = iota + 200 // sold
	BuyVerb                          // bought
	TransferVerb                     // took: a sale only when a product changes hands
	ReceiptVerb                      // had: a sale only with a SaleSource
	SaleSource                       // from me
	InstallmentVerb                  // me abonó: a sale only before a counted product, otherwise a partial payment
	PersonMarker                     // a person follows: bought by, told
	SaleNoun                         // sale
	CreateVerb                       // add, record
	RemindVerb                       // remind me
	ReminderNoun                     // reminder
	Obligation                       // need to
	ImpliedTask                      // needs a call, said I'd send
	Future                           // I will
	ContactVerb                      // call: the object is a person
	DeliveryVerb                     // send: the object is a person or a thing
	SpeechVerb                       // say: the object is a message
	TaskVerb                         // order: the object is a thing
	MotionVerb                       // go to: the object is a location
	ScheduleVerb                     // book
	CalendarTarget                   // on my calendar
	CalendarSource                   // off my calendar
	AppointmentNoun                  // meeting
	ActivityNoun                     // lunch: an appointment only with a person or a command
	MeetVerb                         // see, is coming over
	MeetingDetail                    // makes a MeetVerb worth keeping in a title: visit, the plan
	HaveVerb                         // I have
)

// SaleVerbs are the tags of every verb that can report a sale.
var SaleVerbs = []Tag{SellVerb, BuyVerb, TransferVerb}

// TaskVerbs are the tags of every verb that can name a task.
var TaskVerbs = []Tag{ContactVerb, DeliveryVerb, TaskVerb}

// Signs that a sentence is not a request.
const (
	Negation        Tag = iota + 300 // not, never
	Hypothetical                     // might, hope
	Condition                        // if, at the start of a clause
	Cancellation                     // cancel, return, reschedule
	Past                             // had, went
	PastForm                         // an unlisted verb in the past tense
	OtherPurchase                    // I bought, on Amazon: not a new sale by the user
	ContactActivity                  // works, is on vacation: a plan that does not involve the user
	NonSaleNoun                      // sample, information
	QuestionWord                     // what, did, at the start of a clause
	LookupVerb                       // show me
)

// Subjects of questions.
const (
	MyDaySubject Tag = iota + 400
	TotalsSubject
	StockSubject
	ExpirySubject
	PurchaseSubject
	AgendaSubject
	DebtSubject
	SearchModifier // last, soon: may accompany a subject typed without a question
)

// Numbers and prices.
const (
	Cardinal        Tag = iota + 500 // value: the number
	NumberHomophone                  // too; value: the number
	Multiplier                       // value: 100 or 1000
	Ordinal                          // value: the number
	OrdinalSuffix                    // the "th" of 4th
	Collective                       // value: units in a pair or a dozen
	Pair                             // one unit of a product that is sold in pairs, otherwise a Collective
	Half                             // the "half a" of half a dozen
	AndHalf                          // and a half
	Times                            // the "x" of x3
	Distributive                     // 2 each of
	Packaging                        // bottles, large
	MeasureUnit                      // ml, oz
	Currency                         // $, pesos
	CentsPrefix                      // the "con" of 18 con 50
	Cents                            // cents
	UnitPricePrefix                  // at
	UnitPriceSuffix                  // each
	TotalPrefix                      // for
	TotalSuffix                      // in total
	PaymentVerb                      // paid
	ListWord                         // fits a sale that has no verb: "product: tea", "came by for"
	PaymentMethod                    // cash
	Deferral                         // will pay: what follows is not the date of the sale
	Occasion                         // for her birthday: a date that follows is not the date of the sale
	Adjustment                       // discount, shipping: an amount that is not a price
)

// Dates and times.
const (
	RelativeDay     Tag = iota + 600 // value: days from today
	RelativeNight                    // value: days from today
	Holiday                          // value: 100 * month + day
	Weekday                          // value: days from Monday
	Month                            // value: 1 to 12
	MinuteUnit                       // value: minutes per unit
	DayUnit                          // value: days per unit
	MonthUnit                        // value: months per unit
	RelativePrefix                   // value: -1 last, 0 this, 1 next
	RelativeSuffix                   // value: as for RelativePrefix
	OffsetPrefix                     // value: the sign of the offset
	OffsetSuffix                     // value: the sign of the offset
	OffsetAnchor                     // the "from" of a week from Friday; value: the sign
	MonthEnd                         // end of
	DatePreposition                  // on, by
	Recurrence                       // every
	DateArticle                      // the
	DayNumberPrefix                  // makes a bare number a day of the month
	DateSeparator                    // slash, hyphen
	TimePreposition                  // at
	Approximation                    // around
	HourSuffix                       // o'clock
	Meridiem                         // value: 0 or 12
	NamedHour                        // value: the hour
	DayPeriod                        // value: the default hour
	Meal                             // value: the usual hour
	PeriodPrefix                     // in the
	MinuteWord                       // value: minutes in a quarter or a half
	MinutesPast                      // ten past four
	MinutesTo                        // ten to four
	PlusMinutes                      // cuatro y diez
	MinusMinutes                     // cuatro menos diez
	RangePrefix                      // from, between
	RangeSeparator                   // to, until
)
