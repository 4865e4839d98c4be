package sale

import (
	"math/big"

	"holadia/backend/internal/assistant/token"
)

const (
	minPriceDecimals = 2
	// maxPriceDecimals keeps 3 units "for 50" at a total that rounds to 50.00.
	maxPriceDecimals = 4
)

// assignPrices gives each price to the item before it, or to the first item when none precedes it.
// A price that fits no item is unassigned again, so that the reply can mention it.
func assignPrices(sentence *token.Sentence, items []item, prices []price) {
	for _, current := range prices {
		owner := findOwner(items, current)
		isSaleTotal := owner != nil && !current.isPerUnit && coversWholeSale(items, *owner, current.amount)
		if owner == nil || owner.unitPrice != nil || isSaleTotal && len(prices) == 1 {
			sentence.AssignRole(current.Span, token.Unassigned)
			continue
		}
		owner.unitPrice = current.amount
		if !current.isPerUnit && owner.getCount().Sign() > 0 {
			owner.unitPrice = new(big.Rat).Quo(current.amount, owner.getCount())
		}
	}
}

func findOwner(items []item, current price) *item {
	var owner *item
	for index := range items {
		if index == 0 || items[index].Start < current.Start {
			owner = &items[index]
		}
	}
	return owner
}

// coversWholeSale reports whether the total in "a shake and 2 teas for 80" is closer, as a ratio, to
// the list price of all items than to that of owner alone.
func coversWholeSale(items []item, owner item, amount *big.Rat) bool {
	saleTotal := 0.0
	for _, current := range items {
		saleTotal += estimateListTotal(current)
	}
	total, _ := amount.Float64()
	return len(items) > 1 && total*total > estimateListTotal(owner)*saleTotal
}

func estimateListTotal(current item) float64 {
	if len(current.products) == 0 {
		return 0
	}
	count, _ := current.getCount().Float64()
	return count * current.products[0].ListPrice
}

func formatPrice(amount *big.Rat) string {
	decimals, isExact := amount.FloatPrec()
	if !isExact {
		decimals = maxPriceDecimals
	}
	return amount.FloatString(min(max(decimals, minPriceDecimals), maxPriceDecimals))
}
