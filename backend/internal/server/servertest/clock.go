package servertest

import (
	"sync"
	"time"
)

// Clock is a clock that moves only when the test advances it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

func newClock() *Clock {
	return &Clock{now: time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)}
}

// Now returns the current time, which starts at 2027-03-10T12:00:00Z.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
