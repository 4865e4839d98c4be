-- name: CreateBusiness :one
INSERT INTO businesses (name, currency, points_goal, time_zone, country_code, created_at, edited_at, edited_by)
VALUES (@name, @currency, @points_goal, @time_zone, @country_code, @created_at, @created_at, @edited_by)
RETURNING *;

-- name: AllocateRevision :one
-- The update locks the business row until the transaction ends, so revisions commit in order.
UPDATE businesses SET last_revision = last_revision + 1 WHERE id = @id RETURNING last_revision;

-- name: DeleteBusiness :exec
DELETE FROM businesses WHERE id = @id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;

-- name: GetMembership :one
SELECT sqlc.embed(businesses), members.role
FROM members
JOIN businesses ON businesses.id = members.business_id
WHERE members.user_id = @user_id::uuid;

-- name: CreateOwner :exec
INSERT INTO members (business_id, user_id, email, role, status, revision, created_at, edited_at, edited_by)
VALUES (@business_id, @user_id::uuid, @email, 'owner', 'active', @revision, @created_at, @created_at, @email);

-- name: RemoveCoowner :execrows
UPDATE members
SET user_id = NULL, revision = @revision, edited_at = @edited_at, deleted_at = @edited_at, edited_by = @edited_by
WHERE business_id = @business_id AND id = @id AND role = 'coowner' AND deleted_at IS NULL;

-- name: UpsertInvitation :one
-- Returns no row when the email belongs to an active member.
INSERT INTO members (business_id, email, role, status, revision, created_at, edited_at, edited_by)
VALUES (@business_id, @email, 'coowner', 'invited', @revision, @edited_at, @edited_at, @edited_by)
ON CONFLICT (email, business_id) WHERE deleted_at IS NULL
DO UPDATE SET revision = excluded.revision, edited_at = excluded.edited_at WHERE members.status = 'invited'
RETURNING id;

-- name: GetInvitation :one
SELECT members.email, members.edited_by AS inviter_email, businesses.name AS business_name
FROM members
JOIN businesses ON businesses.id = members.business_id
WHERE members.business_id = @business_id AND members.id = @id AND status = 'invited' AND deleted_at IS NULL;

-- name: GetLatestInvitation :one
SELECT business_id, id FROM members
WHERE email = @email AND status = 'invited' AND deleted_at IS NULL
ORDER BY edited_at DESC
LIMIT 1;

-- name: AcceptInvitation :exec
UPDATE members
SET user_id = @user_id::uuid, status = 'active', revision = @revision, edited_at = @edited_at, edited_by = email
WHERE business_id = @business_id AND id = @id AND status = 'invited' AND deleted_at IS NULL;
