package vocabulary

import (
	"slices"
	"strings"
)

// surnames are not tagged, so that the rules for unknown words still apply to them.
var surnames = strings.Fields(`
	acosta aguilar alonso alvarado alvarez arias benitez cabrera castillo castro chavez contreras
	cortes cruz delgado diaz dominguez espinoza estrada fernandez figueroa flores fuentes garcia gil
	gomez gonzalez guerrero gutierrez guzman hernandez herrera iglesias jimenez juarez lara lopez
	maldonado marquez martin martinez medina mejia mendez mendoza molina morales moreno munoz navarro
	nunez ortega ortiz pacheco padilla pena perez quispe ramirez ramos reyes rios rivas rivera
	rodriguez rojas romero ruiz salazar sanchez sandoval santiago sanz serrano silva sosa soto suarez
	torres valdez valencia vargas vasquez vazquez vega velazquez
	adams allen anderson bailey baker bennett brooks brown campbell carter chen clark collins cooper
	cox davis edwards evans foster harris howard hughes jackson johnson jones kelly kim lee lewis
	miller mitchell moore morgan morris murphy myers nelson nguyen parker patel peterson phillips reed
	richardson roberts robinson rogers ross sanders scott smith stewart taylor thomas thompson turner
	walker ward watson williams wilson wright`)

// IsSurname reports whether word is a frequent surname. It tells "ana lopez" from "ana downtown"
// in a message without capitals.
func IsSurname(word string) bool {
	return slices.Contains(surnames, word)
}
