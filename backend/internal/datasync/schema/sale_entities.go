package schema

// Sale is the only entity that spans two tables: its lines are rows of sale_lines.
var Sale = &Entity{
	Name:  "sale",
	Table: "sales",
	Fields: Fields{
		idField,
		{Name: "contactId", Column: "contact_id", Type: newReferenceType("contact")},
		{Name: "date", Column: "date", Type: dateType},
		{Name: "source", Column: "source", Type: newEnumType("manual", "assistant")},
		{Name: "lines", Type: saleLinesType},
		{Name: "deductsStock", Column: "deducts_stock", Type: booleanType, IsOptional: true, Default: true},
		{Name: "unpaidAmount", Column: "unpaid_amount", Type: decimalType, IsOptional: true, Default: "0"},
		{Name: "createdBy", Column: "created_by", Type: idType, IsReadOnly: true},
	},
	CreatorField: "createdBy",
}

var payment = &Entity{
	Name:  "payment",
	Table: "payments",
	Fields: Fields{
		idField,
		{Name: "contactId", Column: "contact_id", Type: newReferenceType("contact")},
		{Name: "amount", Column: "amount", Type: positiveDecimalType},
		{Name: "date", Column: "date", Type: dateType},
	},
}
