package schema

import "fmt"

const maxSaleLineCount = 100

// SaleLineFields lists the properties of one item of a sale's lines.
var SaleLineFields = Fields{
	idField,
	{Name: "productId", Column: "product_id", Type: newReferenceType("product")},
	{Name: "qty", Column: "qty", Type: quantityType},
	{Name: "unitPrice", Column: "unit_price", Type: decimalType},
	{Name: "unitCost", Column: "unit_cost", Type: decimalType},
	{Name: "points", Column: "points", Type: decimalType},
}

// saleLinesType holds all the lines of a sale as one value, so a merge never mixes the lines of two edits.
var saleLinesType = Type{parse: parseSaleLines, listTargets: listSaleLineTargets}

func parseSaleLines(value any) (any, error) {
	items, isArray := value.([]any)
	if !isArray {
		return nil, newMismatchError("an array", value)
	}
	if len(items) == 0 || len(items) > maxSaleLineCount {
		return nil, fmt.Errorf("must have 1 to %d items, got %d", maxSaleLineCount, len(items))
	}
	lines := make([]any, len(items))
	isIDUsed := make(map[any]bool, len(items))
	for index, item := range items {
		line, err := parseSaleLine(item)
		if err != nil {
			return nil, fmt.Errorf("item %d %w", index, err)
		}
		if isIDUsed[line["id"]] {
			return nil, fmt.Errorf("item %d repeats the id %s", index, line["id"])
		}
		isIDUsed[line["id"]] = true
		lines[index] = line
	}
	return lines, nil
}

func parseSaleLine(item any) (Values, error) {
	payload, isObject := item.(Values)
	if !isObject {
		return nil, newMismatchError("an object", item)
	}
	line, fieldError := SaleLineFields.Parse(payload)
	if fieldError == nil {
		fieldError = SaleLineFields.checkRequired(line)
	}
	if fieldError != nil {
		return nil, fmt.Errorf("is invalid: %s", fieldError.Message)
	}
	return line, nil
}

func listSaleLineTargets(lines any) []Key {
	var targets []Key
	for _, line := range lines.([]any) {
		for _, reference := range SaleLineFields.ListReferences(line.(Values)) {
			targets = append(targets, reference.Target)
		}
	}
	return targets
}
