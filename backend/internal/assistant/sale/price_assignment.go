package sale

import (
	"math"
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
		pricedItem := findPricedItem(items, current)
		isSaleTotal := pricedItem != nil && !current.isPerUnit && coversWholeSale(items, *pricedItem, current.amount)
		if pricedItem == nil || pricedItem.unitPrice != nil || isSaleTotal && len(prices) == 1 {
			sentence.AssignRole(current.Span, token.Unassigned)
			continue
		}
		pricedItem.unitPrice = current.amount
		if !current.isPerUnit && pricedItem.getCount().Sign() > 0 {
			pricedItem.unitPrice = new(big.Rat).Quo(current.amount, pricedItem.getCount())
		}
	}
}

func findPricedItem(items []item, current price) *item {
	var pricedItem *item
	for index := range items {
		if index == 0 || items[index].Start < current.Start {
			pricedItem = &items[index]
		}
	}
	return pricedItem
}

// coversWholeSale reports whether the total in "a shake and 2 teas for 80" is closer, as a ratio, to
// the list price of all items than to that of pricedItem alone.
func coversWholeSale(items []item, pricedItem item, amount *big.Rat) bool {
	saleTotal := 0.0
	for _, current := range items {
		saleTotal += estimateListTotal(current)
	}
	total, _ := amount.Float64()
	geometricMean := math.Sqrt(estimateListTotal(pricedItem) * saleTotal)
	return len(items) > 1 && total > geometricMean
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
