-- name: GetTimeZone :one
SELECT time_zone FROM businesses WHERE id = $1;

-- name: GetContactNames :one
-- Two parallel arrays decode faster than thousands of rows. Each id is the 16 bytes of a UUID.
SELECT array_agg(uuid_send(id))::bytea[] AS ids, array_agg(name)::text[] AS names
FROM contacts
WHERE business_id = $1 AND deleted_at IS NULL;

-- name: ListProducts :many
SELECT id, name, coalesce(sku, '') AS sku, price::float8 AS list_price
FROM products
WHERE business_id = $1 AND deleted_at IS NULL AND archived_at IS NULL;
