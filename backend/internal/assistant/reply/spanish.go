//nolint:misspell // The text is Spanish.
package reply

// Spanish holds the replies in Spanish.
var Spanish = &Messages{
	SaleFor:            "Aquí está la venta a %s.",
	Sale:               "Aquí está la venta.",
	AppointmentWith:    "Aquí está tu cita con %s.",
	Appointment:        "Aquí está tu cita.",
	Reminder:           "Aquí está tu recordatorio.",
	ConfirmPrompt:      "Confirma para guardar.",
	AppointmentTitle:   "Cita",
	AppointmentTitleOf: "Cita con %s",
	ReminderText:       "Recordatorio",

	PickContact:     "Varios contactos coinciden con “%s”. ¿A quién te refieres?",
	PickCompanion:   "Solo puedo vincular a una persona. ¿A quién elijo?",
	OneClientAtOnce: "Cada venta es de un solo cliente y mencionaste a varios. Elige uno o mándame cada venta por separado.",
	UnknownContact:  "%s aún no está en tus contactos, pero puedes crear el contacto desde la tarjeta.",
	MissingClient:   "¿Quién te compró?",
	PickProduct:     "Varios productos coinciden con “%s”. ¿Cuál fue?",
	UnknownProduct:  "No encontré “%s” en tus productos; elige el producto en la tarjeta.",
	MissingProduct:  "¿Qué vendiste?",
	IgnoredNumbers:  "No usé %s, así que revisa las cantidades y los precios.",
	UnpaidHint:      "Si no te pagó todo, toca Editar para anotar lo que debe.",
	VagueSaleDate:   "Le puse la fecha de hoy. Toca Editar para elegir el día exacto.",
	SkippedSale:     "Para registrar también la venta, mándamela en otro mensaje.",
	MissingDateTime: "¿Qué día y a qué hora?",
	MissingDate:     "¿Qué día?",
	MissingTime:     "¿A qué hora?",
	InvalidDate:     "Esa fecha no existe en el calendario.",
	InvalidAmount:   "No puedo registrar esas cifras. Las cantidades son números enteros de 1 a 999999.",

	MyDay:           "Estas son las personas para contactar hoy.",
	MonthTotals:     "Estos son tus puntos y tu ganancia.",
	Stock:           "Esto es lo que tienes en inventario.",
	Expiring:        "Esto es lo que caduca pronto.",
	LastPurchase:    "Esta es su última compra.",
	Agenda:          "Esta es tu agenda.",
	Balances:        "Esto es lo que te deben.",
	ContactNotFound: "No encontré a %s en tus contactos.",
	WhichProduct:    "No reconocí el producto. Prueba con “¿Cuánto tengo de %s?”",
	WhichDay:        "Puedo mostrarte un día a la vez. Prueba con “¿Qué tengo el viernes?”",

	Greeting: "¡Hola! Cuéntame qué vendiste, a quién vas a ver o qué quieres que te recuerde.",
	Thanks:   "¡Con gusto! Aquí estoy cuando me necesites.",
	Help: "Puedo registrar ventas, agendar citas y crear recordatorios. También puedes preguntarme " +
		"por tus puntos, tu inventario, tu agenda o quién te debe.",
	CannotChange: "No puedo cambiar ni cancelar registros, así que todo sigue igual. Abre la venta, " +
		"la cita o el recordatorio para hacerlo.",
	NothingToRecord: "Entendido, no hay nada que registrar por ahora.",
	NotUnderstood:   "Perdón, no te entendí.",
	Examples:        "Prueba con “Vendí 2 %[1]s a %[2]s” o “Recuérdame llamar a %[2]s mañana a las 10”.",
	ExampleContact:  "Ana",
	ExampleProduct:  "batidos",
}
