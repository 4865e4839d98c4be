// Package reply holds what the assistant says in each language.
package reply

import (
	"fmt"
	"strings"
)

// Messages are the assistant's sentences in one language. The comments name each message's fmt
// arguments. None asks for an answer, because each message is parsed without the earlier ones.
type Messages struct {
	SaleFor            string // contact name
	Sale               string
	AppointmentWith    string // contact name
	Appointment        string
	Reminder           string
	ConfirmPrompt      string
	AppointmentTitle   string
	AppointmentTitleOf string // person's name
	ReminderText       string

	PickContact     string // typed name
	SeveralPeople   string
	SeveralClients  string
	UnknownContact  string // typed name
	MissingClient   string
	PickProduct     string // typed name
	UnknownProduct  string // typed name
	MissingProduct  string
	IgnoredNumbers  string // numbers
	UnpaidHint      string
	VagueSaleDate   string
	SkippedSale     string
	CheckCorrection string
	NoRecurrence    string
	MissingDateTime string
	MissingDate     string
	MissingTime     string
	UnusualMealHour string
	InvalidDate     string
	InvalidAmount   string
	FutureSale      string

	MyDay           string
	MonthTotals     string
	Stock           string
	Expiring        string
	LastPurchase    string
	Agenda          string
	Balances        string
	ContactNotFound string // typed name
	WhichProduct    string // product name
	WhichDay        string
	TooManyMatches  string

	Greeting        string
	Thanks          string
	Help            string
	CannotChange    string
	PaymentHint     string // person's name
	ProductHint     string
	NothingToRecord string
	NotUnderstood   string
	Examples        string // product name, contact name
	ExampleContact  string
	ExampleProduct  string
}

// Builder joins sentences into one reply. The zero value is ready to use.
type Builder struct {
	sentences []string
}

// Add appends a message that has no arguments.
func (builder *Builder) Add(message string) {
	builder.sentences = append(builder.sentences, message)
}

// Addf appends a message with its arguments.
func (builder *Builder) Addf(format string, arguments ...any) {
	builder.Add(fmt.Sprintf(format, arguments...))
}

func (builder *Builder) String() string {
	return strings.Join(builder.sentences, " ")
}
