package schema

var idField = Field{Name: "id", Column: "id", Type: idType}

// Entities lists every synced entity after the entities that it refers to, which is the order of writes.
var Entities = []*Entity{
	Business, member, chatMessage,
	contact, interaction, appointment, reminder, partnerPoints, messageTemplate,
	product, stockLot, stockAdjustment, consumption,
	Sale, payment,
}

// FindEntity returns the entity with the given name.
func FindEntity(name string) (*Entity, bool) {
	for _, entity := range Entities {
		if entity.Name == name {
			return entity, true
		}
	}
	return nil, false
}
