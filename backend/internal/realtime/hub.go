// Package realtime tells connected devices over WebSockets that their business has changed.
// Notifications travel through PostgreSQL, so a device hears of writes to any server instance.
package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// signal holds at most one pending wake-up. Further ones are merged into it, so a slow client
// never blocks the hub.
type signal chan struct{}

func (s signal) raise() {
	select {
	case s <- struct{}{}:
	default:
	}
}

type subscription struct {
	businessID    uuid.UUID
	dataChanged   signal
	accessChanged signal
}

// raiseSignals makes the socket read its access and cursor again, after notifications may have been missed.
func (s *subscription) raiseSignals() {
	s.accessChanged.raise()
	s.dataChanged.raise()
}

// Hub tracks the WebSockets of this instance by business.
type Hub struct {
	mutex                   sync.Mutex
	subscriptionsByBusiness map[uuid.UUID][]*subscription
}

// NewHub returns an empty Hub.
func NewHub() *Hub {
	return &Hub{subscriptionsByBusiness: map[uuid.UUID][]*subscription{}}
}

func (h *Hub) addSubscription(businessID uuid.UUID) *subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	added := &subscription{businessID: businessID, dataChanged: make(signal, 1), accessChanged: make(signal, 1)}
	h.subscriptionsByBusiness[businessID] = append(h.subscriptionsByBusiness[businessID], added)
	return added
}

func (h *Hub) removeSubscription(removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.subscriptionsByBusiness[removed.businessID], func(s *subscription) bool { return s == removed })
	if len(remaining) == 0 {
		delete(h.subscriptionsByBusiness, removed.businessID)
		return
	}
	h.subscriptionsByBusiness[removed.businessID] = remaining
}

func (h *Hub) listSubscriptions(businessID uuid.UUID) []*subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.subscriptionsByBusiness[businessID])
}

func (h *Hub) raiseAllSignals() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptionsByBusiness {
		for _, subscription := range subscriptions {
			subscription.raiseSignals()
		}
	}
}
