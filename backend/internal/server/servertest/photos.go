package servertest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// UploadPhoto puts content to /photos/{id}.
func (c *Client) UploadPhoto(t testing.TB, photoID uuid.UUID, content []byte) Response {
	t.Helper()
	return c.PutFormFile(t, "/photos/"+photoID.String(), "photo", content)
}

// PutFormFile puts a multipart form with one file, whose name the server must ignore.
func (c *Client) PutFormFile(t testing.TB, path, fieldName string, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile(fieldName, "../client-name.png")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	request := c.NewRequest(t, http.MethodPut, path, &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.Send(t, request)
}
