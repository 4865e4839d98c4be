-- name: CreatePhoto :execrows
INSERT INTO photos (business_id, id, file_path, content_type, expires_at)
SELECT businesses.id, @id, @file_path, @content_type, @expires_at::timestamptz
FROM businesses WHERE businesses.id = @business_id
FOR KEY SHARE
ON CONFLICT DO NOTHING;

-- name: GetPhoto :one
SELECT file_path, content_type FROM photos WHERE business_id = @business_id AND id = @id;

-- name: ClearExpiryOfReferencedPhotos :exec
UPDATE photos SET expires_at = NULL
WHERE expires_at IS NOT NULL
  AND EXISTS (SELECT FROM photo_references WHERE photo_references.business_id = photos.business_id AND photo_id = photos.id);

-- name: SetExpiryOfUnreferencedPhotos :exec
UPDATE photos SET expires_at = @expires_at::timestamptz
WHERE expires_at IS NULL
  AND NOT EXISTS (SELECT FROM photo_references WHERE photo_references.business_id = photos.business_id AND photo_id = photos.id);

-- name: ListExpiredPhotos :many
SELECT business_id, id, file_path FROM photos WHERE expires_at <= @now::timestamptz;

-- name: DeletePhoto :exec
DELETE FROM photos WHERE business_id = @business_id AND id = @id;
