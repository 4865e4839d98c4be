package photo

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

// Storage keeps files in one subdirectory per business. No part of a path comes from a client.
type Storage struct {
	rootDirectory string
}

// NewStorage returns a Storage under rootDirectory, which it creates if necessary.
func NewStorage(rootDirectory string) (*Storage, error) {
	if err := os.MkdirAll(rootDirectory, directoryMode); err != nil {
		return nil, err
	}
	return &Storage{rootDirectory: rootDirectory}, nil
}

// saveFile flushes content to a new file with a random name, and returns its path relative to the root.
func (s *Storage) saveFile(businessID uuid.UUID, content io.Reader) (string, error) {
	filePath := filepath.Join(businessID.String(), rand.Text())
	if err := os.MkdirAll(s.resolvePath(businessID.String()), directoryMode); err != nil {
		return "", fmt.Errorf("create business directory: %w", err)
	}
	file, err := os.OpenFile(s.resolvePath(filePath), os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return "", fmt.Errorf("create photo file: %w", err)
	}
	_, err = io.Copy(file, content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return "", fmt.Errorf("write photo file: %w", errors.Join(err, s.removeFile(filePath)))
	}
	return filePath, nil
}

func (s *Storage) openFile(filePath string) (*os.File, error) {
	return os.Open(s.resolvePath(filePath))
}

// removeFile succeeds if the file is already gone.
func (s *Storage) removeFile(filePath string) error {
	return os.RemoveAll(s.resolvePath(filePath))
}

func (s *Storage) removeBusinessDirectory(businessID uuid.UUID) error {
	return os.RemoveAll(s.resolvePath(businessID.String()))
}

func (s *Storage) resolvePath(relativePath string) string {
	return filepath.Join(s.rootDirectory, relativePath)
}
