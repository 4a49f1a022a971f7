package realtime

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"

	"fallbuch/server/internal/api"
)

// Over a real connection the kernel's buffers hold thousands of events before a write blocks, so
// this test fills the event buffer directly.
func TestSocket_DropsConsumerWithFullEventBuffer(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	slowConsumer := &socket{events: make(chan api.SocketEvent, eventBufferSize), close: cancel}
	event := api.SocketEvent{Type: api.SocketEventTypeMessageNew}

	for range eventBufferSize {
		slowConsumer.send(event)
	}
	assert.NoError(t, ctx.Err())

	slowConsumer.send(event)
	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
