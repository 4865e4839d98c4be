package assistant

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"holadia/backend/internal/assistant/catalog"
)

const uuidByteCount = len(uuid.UUID{})

// loadCatalog runs its two queries concurrently, because they take half of a large business's request.
func (s *Service) loadCatalog(ctx context.Context, businessID uuid.UUID) (catalog.Catalog, error) {
	var entries catalog.Catalog
	var group errgroup.Group
	group.Go(func() (err error) {
		entries.Contacts, err = s.loadContacts(ctx, businessID)
		return err
	})
	group.Go(func() (err error) {
		entries.Products, err = s.loadProducts(ctx, businessID)
		return err
	})
	err := group.Wait()
	return entries, err
}

func (s *Service) loadContacts(ctx context.Context, businessID uuid.UUID) ([]catalog.Entry, error) {
	contacts, err := s.queries.GetContactNames(ctx, businessID)
	if err != nil {
		return nil, fmt.Errorf("get contact names of business %s: %w", businessID, err)
	}
	names := strings.Split(string(contacts.Names), "\x00")
	entries := make([]catalog.Entry, len(contacts.Ids)/uuidByteCount)
	for index := range entries {
		entries[index] = catalog.Entry{ID: uuid.UUID(contacts.Ids[index*uuidByteCount:]), Name: names[index]}
	}
	return entries, nil
}

func (s *Service) loadProducts(ctx context.Context, businessID uuid.UUID) ([]catalog.Entry, error) {
	products, err := s.queries.ListProducts(ctx, businessID)
	if err != nil {
		return nil, fmt.Errorf("list products of business %s: %w", businessID, err)
	}
	entries := make([]catalog.Entry, len(products))
	for index, product := range products {
		entries[index] = catalog.Entry{ID: product.ID.Bytes, Name: product.Name, SKU: product.Sku, ListPrice: product.ListPrice}
	}
	return entries, nil
}
