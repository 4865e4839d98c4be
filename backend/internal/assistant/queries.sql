-- name: GetTimeZone :one
SELECT time_zone FROM businesses WHERE id = $1;

-- name: GetContactNames :one
-- Two values decode faster than thousands of rows. ids has the 16 bytes of each UUID, and names has
-- the names in the same order, separated by NUL, which text cannot contain.
SELECT string_agg(uuid_send(id), '')::bytea AS ids, string_agg(convert_to(name, 'UTF8'), '\x00')::bytea AS names
FROM contacts
WHERE business_id = $1 AND deleted_at IS NULL;

-- name: ListProducts :many
SELECT id, name, coalesce(sku, '') AS sku, price::float8 AS list_price
FROM products
WHERE business_id = $1 AND deleted_at IS NULL AND archived_at IS NULL;
