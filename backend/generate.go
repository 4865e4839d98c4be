// Package backend holds the code generation directives. Run "go generate ./..." after changing
// openapi.yaml, a migration or a queries.sql file.
package backend

//go:generate go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen@v2.9.0 -config oapi-codegen.yaml openapi.yaml
//go:generate go run github.com/sqlc-dev/sqlc/cmd/sqlc@v1.31.1 generate
