package photo

import (
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"

	"holadia/backend/internal/api"
	"holadia/backend/internal/apperror"
	"holadia/backend/internal/httpjson"
	"holadia/backend/internal/identity"
)

const (
	formFieldName        = "photo"
	maxPhotoBytes        = 10 << 20
	maxFormOverheadBytes = 16 << 10
	// mime/multipart buffers a larger upload in a temporary file.
	maxFormMemoryBytes = 1 << 20
)

// Handler serves the /photos routes.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// UploadPhoto serves PUT /photos/{id}.
func (h *Handler) UploadPhoto(w http.ResponseWriter, r *http.Request, photoID uuid.UUID, params api.UploadPhotoParams) {
	if err := h.saveUpload(w, r, photoID, params); err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func (h *Handler) saveUpload(w http.ResponseWriter, r *http.Request, photoID uuid.UUID, params api.UploadPhotoParams) (err error) {
	caller, err := identity.RequireBusiness(r.Context(), params.BusinessID)
	if err != nil {
		return err
	}
	if err := httpjson.LimitBody(w, r, maxPhotoBytes+maxFormOverheadBytes); err != nil {
		return err
	}
	if err := r.ParseMultipartForm(maxFormMemoryBytes); err != nil { //nolint:gosec // LimitBody bounds the form.
		return httpjson.ConvertBodyError(err)
	}
	defer func() { err = errors.Join(err, r.MultipartForm.RemoveAll()) }()

	file, header, err := r.FormFile(formFieldName)
	if err != nil {
		return apperror.NewInvalidField(formFieldName, "the form must have a file field named %q", formFieldName)
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	if header.Size > maxPhotoBytes {
		return apperror.New(apperror.CodePayloadTooLarge, "photo must be at most %d bytes, got %d", maxPhotoBytes, header.Size)
	}
	return h.service.SavePhoto(r.Context(), caller.BusinessID, photoID, file)
}

// GetPhoto serves GET /photos/{id}.
func (h *Handler) GetPhoto(w http.ResponseWriter, r *http.Request, photoID uuid.UUID) {
	file, err := h.service.OpenFile(r.Context(), identity.FromContext(r.Context()).BusinessID, photoID)
	if err != nil {
		httpjson.WriteError(w, r, err)
		return
	}
	defer file.Content.Close() //nolint:errcheck // The file is only read.
	w.Header().Set("Content-Type", file.ContentType)
	http.ServeContent(w, r, "", time.Time{}, file.Content)
}
