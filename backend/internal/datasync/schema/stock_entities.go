package schema

var product = &Entity{
	Name:  "product",
	Table: "products",
	Fields: Fields{
		idField,
		{Name: "name", Column: "name", Type: nameType},
		{Name: "price", Column: "price", Type: decimalType},
		{Name: "cost", Column: "cost", Type: decimalType},
		{Name: "points", Column: "points", Type: decimalType},
		{Name: "daysPerUnit", Column: "days_per_unit", Type: newIntegerType(0, 3650)},
		{Name: "sku", Column: "sku", Type: shortTextType, IsOptional: true},
		{Name: "archivedAt", Column: "archived_at", Type: dateTimeType, IsOptional: true},
		{Name: "photoId", Column: "photo_id", Type: idType, IsOptional: true},
	},
	// Another device may have sold the product offline, so it is archived instead.
	ForbiddenOps: []Op{OpDelete},
}

var stockLot = &Entity{
	Name:  "stockLot",
	Table: "stock_lots",
	Fields: Fields{
		idField,
		{Name: "productId", Column: "product_id", Type: newReferenceType("product")},
		{Name: "quantity", Column: "quantity", Type: quantityType},
		{Name: "expiresOn", Column: "expires_on", Type: dateType, IsOptional: true},
		{Name: "receivedOn", Column: "received_on", Type: dateType},
	},
	checkAcrossFields: checkExpiryDate,
}

var stockAdjustment = &Entity{
	Name:  "stockAdjustment",
	Table: "stock_adjustments",
	Fields: Fields{
		idField,
		{Name: "lotId", Column: "lot_id", Type: newReferenceType("stockLot")},
		{Name: "reason", Column: "reason", Type: newEnumType("gift", "damaged", "expired", "count")},
		{Name: "qty", Column: "qty", Type: newIntegerType(0, maxQuantity)},
		{Name: "date", Column: "date", Type: dateType},
	},
	checkAcrossFields: checkAdjustmentQuantity,
}

var consumption = &Entity{
	Name:  "consumption",
	Table: "consumptions",
	Fields: Fields{
		idField,
		{Name: "productId", Column: "product_id", Type: newReferenceType("product")},
		{Name: "qty", Column: "qty", Type: quantityType},
		{Name: "date", Column: "date", Type: dateType},
	},
}

// checkExpiryDate ignores the current date: the lot may have expired while the device was offline.
func checkExpiryDate(values Values) *FieldError {
	expiresOn, hasExpiryDate := values["expiresOn"].(string)
	if receivedOn := values["receivedOn"].(string); hasExpiryDate && expiresOn < receivedOn {
		return newFieldError("expiresOn", "must be on or after receivedOn %s, got %s", receivedOn, expiresOn)
	}
	return nil
}

func checkAdjustmentQuantity(values Values) *FieldError {
	if values["qty"] == 0.0 && values["reason"] != "count" {
		return newFieldError("qty", "must be >= 1 when reason is %s, got 0", values["reason"])
	}
	return nil
}
