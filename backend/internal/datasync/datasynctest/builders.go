package datasynctest

import (
	"maps"
	"time"

	"github.com/google/uuid"
)

// Payload holds the fields of a record as JSON values.
type Payload = map[string]any

// Change is one item of a push.
type Change struct {
	ID       string    `json:"id"`
	Entity   string    `json:"entity"`
	Op       string    `json:"op"`
	Payload  Payload   `json:"payload"`
	EditedAt time.Time `json:"editedAt"`
}

// CreationTime is the editedAt of built changes. It is long before the clock of any test server.
var CreationTime = time.Date(2025, time.March, 10, 12, 0, 0, 0, time.UTC)

// defaultPayloads holds a valid value for each required field that is not an id.
var defaultPayloads = map[string]Payload{
	"contact":         {"name": "Inés Peña", "type": "client", "followUpDays": 30},
	"product":         {"name": "Té de limón", "price": "18.50", "cost": "11.20", "points": "23.95", "daysPerUnit": 10},
	"stockLot":        {"quantity": 12, "expiresOn": "2028-03-10", "receivedOn": "2027-03-01"},
	"stockAdjustment": {"reason": "gift", "qty": 1, "date": "2027-03-10"},
	"sale":            {"date": "2027-03-10", "source": "manual"},
	"payment":         {"amount": "10.00", "date": "2027-03-10"},
	"consumption":     {"qty": 1, "date": "2027-03-10"},
	"interaction":     {"kind": "call", "at": "2027-03-10T12:00:00.000Z"},
	"appointment":     {"title": "Demo", "startsAt": "2027-03-12T16:00:00.000Z", "status": "scheduled"},
	"reminder":        {"text": "Call María", "dueAt": "2027-03-11T09:00:00.000Z", "status": "open"},
	"partnerPoints":   {"month": "2027-03", "points": "250.5"},
	"messageTemplate": {"reason": "restockDue", "text": "Time to reorder?"},
	"chatMessage":     {"role": "user", "text": "sold two shakes to Ana", "at": "2027-03-10T12:00:00.000Z"},
}

// BuildCreate returns the create of a record with a new id, default values, and fields on top of those.
func BuildCreate(entity string, fields Payload) Change {
	return buildChange(entity, "create", mergePayloads(Payload{"id": uuid.NewString()}, defaultPayloads[entity], fields))
}

// BuildUpdate returns an update of the given fields.
func BuildUpdate(entity, recordID string, fields Payload) Change {
	return buildChange(entity, "update", mergePayloads(Payload{"id": recordID}, fields))
}

// BuildDelete returns a delete.
func BuildDelete(entity, recordID string) Change {
	return buildChange(entity, "delete", Payload{"id": recordID})
}

// BuildSaleLine returns a line with a new id, default values, and fields on top of those.
func BuildSaleLine(productID string, fields Payload) Payload {
	defaults := Payload{"qty": 2, "unitPrice": "18.50", "unitCost": "11.20", "points": "23.95"}
	return mergePayloads(Payload{"id": uuid.NewString(), "productId": productID}, defaults, fields)
}

// RecordID returns the id of the record that the change writes.
func (c Change) RecordID() string {
	return c.Payload["id"].(string)
}

// WithDelay returns the change with editedAt set to delay after CreationTime.
func (c Change) WithDelay(delay time.Duration) Change {
	return c.WithEditTime(CreationTime.Add(delay))
}

// WithEditTime returns the change with the given editedAt.
func (c Change) WithEditTime(editedAt time.Time) Change {
	c.EditedAt = editedAt
	return c
}

func buildChange(entity, op string, payload Payload) Change {
	return Change{ID: uuid.NewString(), Entity: entity, Op: op, Payload: payload, EditedAt: CreationTime}
}

func mergePayloads(payloads ...Payload) Payload {
	mergedPayload := Payload{}
	for _, payload := range payloads {
		maps.Copy(mergedPayload, payload)
	}
	return mergedPayload
}
