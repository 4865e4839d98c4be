-- name: GetTimeZone :one
SELECT time_zone FROM businesses WHERE id = $1;

-- name: ListContacts :many
SELECT id, name FROM contacts WHERE business_id = $1 AND deleted_at IS NULL;

-- name: ListProducts :many
SELECT id, name, coalesce(sku, '') AS sku, price::float8 AS list_price
FROM products
WHERE business_id = $1 AND deleted_at IS NULL AND archived_at IS NULL;
