package datasync

import (
	"context"
	"io"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"holadia/backend/internal/api"
	"holadia/backend/internal/identity"
)

// encodePullResponse writes an api.PullResponse one change at a time, so that encoding and
// compression run while PostgreSQL produces the next rows.
func (h *Handler) encodePullResponse(ctx context.Context, body io.Writer, caller identity.Caller, cursor string) error {
	// Stored payloads have no duplicate names, so the encoder need not track them.
	encoder := jsontext.NewEncoder(body, jsontext.AllowDuplicateNames(true))
	if err := writeTokens(encoder, jsontext.BeginObject, jsontext.String("changes"), jsontext.BeginArray); err != nil {
		return err
	}
	page, err := h.service.ReadChangesSince(ctx, caller, cursor, func(change api.PulledChange) error {
		return json.MarshalEncode(encoder, &change)
	})
	if err != nil {
		return err
	}
	return writeTokens(encoder,
		jsontext.EndArray,
		jsontext.String("cursor"), jsontext.String(page.Cursor),
		jsontext.String("hasMore"), jsontext.Bool(page.HasMore),
		jsontext.String("serverTime"), jsontext.String(h.formatServerTime()),
		jsontext.EndObject,
	)
}

func writeTokens(encoder *jsontext.Encoder, tokens ...jsontext.Token) error {
	for _, token := range tokens {
		if err := encoder.WriteToken(token); err != nil {
			return err
		}
	}
	return nil
}
