package servertest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"holadia/backend/internal/api"
)

// PushChange pushes one change and requires that it is applied.
func (c *Client) PushChange(t testing.TB, entity, operation string, payload map[string]any) {
	t.Helper()
	change := map[string]any{"id": uuid.New(), "entity": entity, "op": operation, "payload": payload, "editedAt": c.server.Clock.Now()}
	c.Post(t, "/sync/push", map[string]any{"changes": []any{change}}).RequireStatus(t, http.StatusOK)
}

// CreateContact pushes a new client contact and returns its id.
func (c *Client) CreateContact(t testing.TB, name string) uuid.UUID {
	t.Helper()
	contactID := uuid.New()
	c.PushChange(t, "contact", "create", map[string]any{"id": contactID, "name": name, "type": "client", "followUpDays": 30})
	return contactID
}

// PullChanges returns the page after cursor, or the first page if cursor is empty.
func (c *Client) PullChanges(t testing.TB, cursor string) api.PullResponse {
	t.Helper()
	path := "/sync/pull"
	if cursor != "" {
		path += "?since=" + cursor
	}
	response := c.Get(t, path)
	response.RequireStatus(t, http.StatusOK)
	var page api.PullResponse
	response.Decode(t, &page)
	return page
}

// CreateProduct pushes a new product and returns its id.
func (c *Client) CreateProduct(t testing.TB, name string) uuid.UUID {
	t.Helper()
	productID := uuid.New()
	c.PushChange(t, "product", "create", map[string]any{
		"id": productID, "name": name, "price": "20", "cost": "12", "points": "5", "daysPerUnit": 10,
	})
	return productID
}

// CreateSale pushes a sale of one unit.
func (c *Client) CreateSale(t testing.TB, contactID, productID uuid.UUID) {
	t.Helper()
	line := map[string]any{"id": uuid.New(), "productId": productID, "qty": 1, "unitPrice": "20", "unitCost": "12", "points": "5"}
	c.PushChange(t, "sale", "create", map[string]any{
		"id": uuid.New(), "contactId": contactID, "date": "2027-03-10", "source": "manual", "lines": []any{line},
	})
}
