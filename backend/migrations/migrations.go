// Package migrations embeds the schema migrations in the server binary.
package migrations

import "embed"

// Files holds the migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
