package vocabulary

import (
	"slices"
	"strings"
)

// pairedProducts are not tagged, so that the rules for unknown words still apply to them.
var pairedProducts = strings.Fields(`boots cufflinks earrings glasses gloves hoops insoles jeans lashes
	leggings mittens pants sandals shoes shorts slippers sneakers socks studs sunglasses tights`)

// IsSoldInPairs reports whether a pair of word is one unit: "earrings".
func IsSoldInPairs(word string) bool {
	return slices.Contains(pairedProducts, word)
}
