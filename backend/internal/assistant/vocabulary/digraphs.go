package vocabulary

// Digraph is a Pair of letters that sounds like the single Letter.
type Digraph struct {
	Pair   string
	Letter byte
}

// Digraphs are those of every language, because a catalog can mix languages.
var Digraphs = []Digraph{{"ll", 'y'}, {"qu", 'k'}, {"ph", 'f'}, {"ch", 'k'}}
