package validation

import (
	"cmp"
	"fmt"
	"regexp"
	"time"
	_ "time/tzdata" // Time zone names must not depend on the host's zoneinfo files.
)

// A phone without a named zone reports its offset: GMT+1, GMT+0100 on iOS, or GMT+01:00 on Android.
var gmtOffsetPattern = regexp.MustCompile(`^GMT([+-][01]?\d)(?::?([0-5]\d))?$`)

// ParseTimeZone returns the location for name, which is an IANA time zone name or a GMT offset.
func ParseTimeZone(name string) (*time.Location, error) {
	if match := gmtOffsetPattern.FindStringSubmatch(name); match != nil {
		signedHours, minutes := match[1], cmp.Or(match[2], "0")
		offset, err := time.ParseDuration(signedHours + "h" + minutes + "m")
		return time.FixedZone(name, int(offset.Seconds())), err
	}
	// time.LoadLocation gives these two names special meanings.
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	return time.LoadLocation(name)
}

// IsTimeZone reports whether ParseTimeZone accepts name.
func IsTimeZone(name string) bool {
	_, err := ParseTimeZone(name)
	return err == nil
}
