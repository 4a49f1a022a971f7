// Package server holds the code generation steps. Run `go generate .` after a change to
// api/resources, migrations or internal/database/sql.
package server

//go:generate go run ./api/bundle
//go:generate go tool oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool sqlc generate
