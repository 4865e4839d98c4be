-- name: CreateCode :one
INSERT INTO sign_in_codes (email, locale, expires_at) VALUES (@email, @locale, @expires_at) RETURNING id;

-- name: SetCodeHash :one
UPDATE sign_in_codes SET code_hash = @code_hash WHERE id = @id AND expires_at > @now RETURNING email, locale;

-- name: LockLatestCode :one
SELECT * FROM sign_in_codes WHERE email = @email ORDER BY id DESC LIMIT 1 FOR UPDATE;

-- name: IncrementFailedAttemptCount :exec
UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = @id;

-- name: DeleteCodes :exec
DELETE FROM sign_in_codes WHERE email = @email;

-- name: DeleteExpiredCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: UpsertUser :one
INSERT INTO users (email) VALUES (@email) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id;

-- name: CreateSession :one
INSERT INTO sessions (user_id, expires_at) VALUES (@user_id, @expires_at) RETURNING id;

-- name: GetCaller :one
SELECT users.id AS user_id, users.email, members.business_id, members.id AS member_id, coalesce(members.role, '') AS role
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN members ON members.user_id = users.id
WHERE sessions.id = @session_id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
