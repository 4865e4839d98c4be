-- name: IncrementCounter :one
INSERT INTO rate_limits AS counter (name, subject, event_count, expires_at)
VALUES (@name, @subject, 1, @expires_at)
ON CONFLICT (name, subject) DO UPDATE SET
    event_count = CASE WHEN counter.expires_at > @now THEN counter.event_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
RETURNING event_count, expires_at;

-- name: GetCounter :one
SELECT event_count, expires_at FROM rate_limits WHERE name = @name AND subject = @subject AND expires_at > @now;

-- name: DeleteExpiredCounters :exec
DELETE FROM rate_limits WHERE expires_at <= @now;
