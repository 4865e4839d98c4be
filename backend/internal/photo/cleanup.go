package photo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"holadia/backend/internal/photo/photodb"
)

const (
	// A phone can upload a photo and then stay offline before it pushes the record that refers to it.
	newPhotoRetention = 90 * 24 * time.Hour
	// A replaced photo is kept briefly, so that an edit that restores its id still finds it.
	replacedPhotoRetention = 24 * time.Hour
)

// PurgeExpired removes the photos that no record refers to, once their retention has ended.
func PurgeExpired(ctx context.Context, db photodb.DBTX, storage *Storage, now time.Time) error {
	queries := photodb.New(db)
	if err := queries.ClearExpiryOfReferencedPhotos(ctx); err != nil {
		return fmt.Errorf("clear expiry of referenced photos: %w", err)
	}
	if err := queries.SetExpiryOfUnreferencedPhotos(ctx, now.Add(replacedPhotoRetention)); err != nil {
		return fmt.Errorf("set expiry of unreferenced photos: %w", err)
	}
	expiredPhotos, err := queries.ListExpiredPhotos(ctx, now)
	if err != nil {
		return fmt.Errorf("list expired photos: %w", err)
	}
	for _, expiredPhoto := range expiredPhotos {
		// The row is deleted last, so that the next run retries a failed removal.
		if err := storage.removeFile(expiredPhoto.FilePath); err != nil {
			return fmt.Errorf("remove photo file: %w", err)
		}
		if err := queries.DeletePhoto(ctx, expiredPhoto.BusinessID, expiredPhoto.ID); err != nil {
			return fmt.Errorf("delete photo: %w", err)
		}
	}
	return nil
}

// FileRemovalArgs identifies a deleted business.
type FileRemovalArgs struct {
	BusinessID uuid.UUID `json:"businessId"`
}

// Kind implements river.JobArgs.
func (FileRemovalArgs) Kind() string { return "remove_business_files" }

// NewFileRemovalWorker returns the worker that removes a deleted business's files.
func NewFileRemovalWorker(storage *Storage) river.Worker[FileRemovalArgs] {
	return river.WorkFunc(func(_ context.Context, job *river.Job[FileRemovalArgs]) error {
		return storage.removeBusinessDirectory(job.Args.BusinessID)
	})
}
