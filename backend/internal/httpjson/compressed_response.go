package httpjson

import (
	"bytes"
	"io"
	"maps"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
)

// WriteCompressed sends the JSON that encodeBody writes with status 200, or the error that it returns.
//
// If the client accepts gzip, the body is compressed as encodeBody writes it. Nothing is sent until
// encodeBody returns, so a slow client cannot hold the database connection that it reads from.
func WriteCompressed(w http.ResponseWriter, r *http.Request, encodeBody func(io.Writer) error) {
	response := &responseBuffer{header: w.Header().Clone()}
	response.header.Set("Content-Type", contentType)
	var err error
	writeBody := func(compressor http.ResponseWriter, _ *http.Request) { err = encodeBody(compressor) }
	gzhttp.GzipHandler(http.HandlerFunc(writeBody)).ServeHTTP(response, r)
	if err != nil {
		WriteError(w, r, err)
		return
	}
	maps.Copy(w.Header(), response.header)
	if _, err := response.WriteTo(w); err != nil {
		logWriteFailure(r, err)
	}
}

// responseBuffer is an http.ResponseWriter that keeps a response with status 200 in memory.
type responseBuffer struct {
	bytes.Buffer

	header http.Header
}

func (b *responseBuffer) Header() http.Header { return b.header }

func (*responseBuffer) WriteHeader(int) {}
