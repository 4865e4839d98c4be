CREATE TABLE photos (
    business_id  uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id           uuid NOT NULL,
    -- Relative to UPLOAD_DIRECTORY.
    file_path    text NOT NULL,
    content_type text NOT NULL,
    -- Null while a contact or product is known to refer to the photo.
    expires_at   timestamptz,
    PRIMARY KEY (business_id, id)
);

CREATE VIEW photo_references AS
SELECT business_id, photo_id FROM contacts WHERE photo_id IS NOT NULL AND deleted_at IS NULL
UNION ALL
SELECT business_id, photo_id FROM products WHERE photo_id IS NOT NULL;
