version: '2'
overrides:
  go:
    overrides:
      - { db_type: uuid, go_type: github.com/google/uuid.UUID }
      - { db_type: uuid, nullable: true, go_type: github.com/google/uuid.NullUUID }
      - { db_type: timestamptz, go_type: time.Time }
      - { db_type: pg_catalog.int4, go_type: int }
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/auth/queries.sql
    gen:
      go: &go
        out: internal/auth/authdb
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        query_parameter_limit: 2
  - engine: postgresql
    schema: migrations
    queries: internal/business/queries.sql
    gen: { go: { <<: *go, out: internal/business/businessdb } }
  - engine: postgresql
    schema: migrations
    queries: internal/photo/queries.sql
    gen: { go: { <<: *go, out: internal/photo/photodb } }
  - engine: postgresql
    schema: migrations
    queries: internal/ratelimit/queries.sql
    gen: { go: { <<: *go, out: internal/ratelimit/ratelimitdb } }
  - engine: postgresql
    schema: migrations
    queries: internal/assistant/queries.sql
    gen:
      go:
        <<: *go
        out: internal/assistant/assistantdb
        # pgx scans uuid.UUID through its text form, which is slow for thousands of rows per request.
        overrides:
          - { column: products.id, go_type: github.com/jackc/pgx/v5/pgtype.UUID }
