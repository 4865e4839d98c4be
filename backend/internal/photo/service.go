// Package photo stores the photos of contacts and products.
package photo

import (
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	_ "golang.org/x/image/webp" // Registers the format with image.DecodeConfig.

	"holadia/backend/internal/apperror"
	"holadia/backend/internal/photo/photodb"
	"holadia/backend/internal/ratelimit"
)

var uploadLimit = ratelimit.Limit{Name: "photo_uploads_per_business", MaxCount: 500, Window: 24 * time.Hour}

// Service saves and finds photos.
type Service struct {
	pool    *pgxpool.Pool
	queries *photodb.Queries
	jobs    *river.Client[pgx.Tx]
	storage *Storage
	getTime func() time.Time
}

// File is an open photo. The caller closes Content.
type File struct {
	Content     io.ReadSeekCloser
	ContentType string
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, jobs *river.Client[pgx.Tx], storage *Storage, getTime func() time.Time) *Service {
	return &Service{pool: pool, queries: photodb.New(pool), jobs: jobs, storage: storage, getTime: getTime}
}

// SavePhoto stores content as photoID. If the business already has that photo, the stored one is kept.
func (s *Service) SavePhoto(ctx context.Context, businessID, photoID uuid.UUID, content io.ReadSeeker) error {
	contentType, err := detectContentType(content)
	if err != nil {
		return err
	}
	now := s.getTime()
	if err := uploadLimit.RecordEvent(ctx, s.pool, businessID.String(), now); err != nil {
		return err
	}
	// The file is written first, so that a row never refers to a missing file.
	filePath, err := s.storage.saveFile(businessID, content)
	if err != nil {
		return err
	}
	// A client that disconnects now must not leave the file without its row.
	rowCount, err := s.queries.CreatePhoto(context.WithoutCancel(ctx), photodb.CreatePhotoParams{
		BusinessID:  businessID,
		ID:          photoID,
		FilePath:    filePath,
		ContentType: contentType,
		ExpiresAt:   now.Add(newPhotoRetention),
	})
	if err != nil {
		return fmt.Errorf("create photo: %w", err)
	}
	if rowCount == 0 {
		return s.storage.removeFile(filePath)
	}
	return nil
}

// OpenFile opens the file of one of the business's photos.
func (s *Service) OpenFile(ctx context.Context, businessID, photoID uuid.UUID) (File, error) {
	row, err := s.queries.GetPhoto(ctx, businessID, photoID)
	if errors.Is(err, pgx.ErrNoRows) {
		return File{}, apperror.New(apperror.CodeNotFound, "the business has no photo with id %s", photoID)
	}
	if err != nil {
		return File{}, fmt.Errorf("get photo: %w", err)
	}
	content, err := s.storage.openFile(row.FilePath)
	if err != nil {
		return File{}, fmt.Errorf("open photo file: %w", err)
	}
	return File{Content: content, ContentType: row.ContentType}, nil
}

// EnqueueFileRemoval queues the removal of all the business's files, to run after tx commits.
func (s *Service) EnqueueFileRemoval(ctx context.Context, tx pgx.Tx, businessID uuid.UUID) error {
	if _, err := s.jobs.InsertTx(ctx, tx, FileRemovalArgs{BusinessID: businessID}, nil); err != nil {
		return fmt.Errorf("enqueue file removal: %w", err)
	}
	return nil
}

// detectContentType parses the image header of content and then rewinds it.
func detectContentType(content io.ReadSeeker) (string, error) {
	_, format, err := image.DecodeConfig(content)
	if err != nil {
		return "", apperror.New(apperror.CodeInvalidImage, "photo must be a JPEG, PNG or WebP image")
	}
	if _, err := content.Seek(0, io.SeekStart); err != nil {
		return "", fmt.Errorf("rewind photo: %w", err)
	}
	return "image/" + format, nil
}
