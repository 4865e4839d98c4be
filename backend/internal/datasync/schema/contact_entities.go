package schema

var contact = &Entity{
	Name:  "contact",
	Table: "contacts",
	Fields: Fields{
		idField,
		{Name: "name", Column: "name", Type: nameType},
		{Name: "type", Column: "type", Type: newEnumType("client", "prospect", "partner")},
		{Name: "followUpDays", Column: "follow_up_days", Type: newIntegerType(1, 3650)},
		{Name: "phone", Column: "phone", Type: shortTextType, IsOptional: true},
		{Name: "notes", Column: "notes", Type: longTextType, IsOptional: true},
		{Name: "sponsorId", Column: "sponsor_id", Type: newReferenceType("contact"), IsOptional: true},
		{Name: "snoozedUntil", Column: "snoozed_until", Type: dateType, IsOptional: true},
		{Name: "rank", Column: "rank", Type: shortTextType, IsOptional: true},
		{Name: "photoId", Column: "photo_id", Type: idType, IsOptional: true},
	},
	checkAcrossFields: checkSponsor,
}

var interaction = &Entity{
	Name:  "interaction",
	Table: "interactions",
	Fields: Fields{
		idField,
		{Name: "contactId", Column: "contact_id", Type: newReferenceType("contact")},
		{Name: "kind", Column: "kind", Type: newEnumType("call", "message", "visit", "note")},
		{Name: "at", Column: "at", Type: dateTimeType},
		{Name: "text", Column: "text", Type: longTextType, IsOptional: true},
	},
}

var appointment = &Entity{
	Name:  "appointment",
	Table: "appointments",
	Fields: Fields{
		idField,
		{Name: "title", Column: "title", Type: nonEmptyTextType},
		{Name: "startsAt", Column: "starts_at", Type: dateTimeType},
		{Name: "status", Column: "status", Type: newEnumType("scheduled", "done", "cancelled")},
		{Name: "contactId", Column: "contact_id", Type: newReferenceType("contact"), IsOptional: true},
	},
}

var reminder = &Entity{
	Name:  "reminder",
	Table: "reminders",
	Fields: Fields{
		idField,
		{Name: "text", Column: "text", Type: nonEmptyTextType},
		{Name: "dueAt", Column: "due_at", Type: dateTimeType},
		{Name: "status", Column: "status", Type: newEnumType("open", "done")},
		{Name: "contactId", Column: "contact_id", Type: newReferenceType("contact"), IsOptional: true},
	},
}

var partnerPoints = &Entity{
	Name:  "partnerPoints",
	Table: "partner_points",
	Fields: Fields{
		idField,
		{Name: "contactId", Column: "contact_id", Type: newReferenceType("contact")},
		{Name: "month", Column: "month", Type: monthType},
		{Name: "points", Column: "points", Type: decimalType},
	},
}

var messageTemplate = &Entity{
	Name:  "messageTemplate",
	Table: "message_templates",
	Fields: Fields{
		idField,
		{Name: "reason", Column: "reason", Type: newEnumType(
			"appointmentToday", "restockOverdue", "restockDue", "prospectFollowUp", "partnerCheckIn",
			"coldClient", "unpaidBalance",
		)},
		{Name: "text", Column: "text", Type: nonEmptyTextType},
	},
}

// checkSponsor allows longer cycles, which two offline edits can form without either being invalid.
func checkSponsor(values Values) *FieldError {
	if values["sponsorId"] == values["id"] {
		return newFieldError("sponsorId", "must differ from id")
	}
	return nil
}
