package database

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"

	"fallbuch/server/internal/database/queries"
	"fallbuch/server/internal/problem"
)

type idempotencyContextKey struct{}

type idempotentRequest struct {
	key  string
	hash []byte
}

// WithIdempotencyKey makes the Write under ctx run at most once per actor and key.
// requestHash identifies the request, so that a key cannot be reused for another.
func WithIdempotencyKey(ctx context.Context, key string, requestHash []byte) context.Context {
	return context.WithValue(ctx, idempotencyContextKey{}, idempotentRequest{key: key, hash: requestHash})
}

// WithoutIdempotencyKey is for a write whose result is a secret, which must not be stored.
func WithoutIdempotencyKey(ctx context.Context) context.Context {
	return context.WithValue(ctx, idempotencyContextKey{}, nil)
}

func runOnce[T any](ctx context.Context, tx *Tx, change func(*Tx) (T, error)) (T, error) {
	request, hasKey := ctx.Value(idempotencyContextKey{}).(idempotentRequest)
	if !hasKey {
		return change(tx)
	}

	var result T
	stored, err := tx.GetIdempotencyKey(ctx, tx.Actor.ID, request.key)
	if err == nil {
		if !bytes.Equal(stored.RequestHash, request.hash) {
			return result, problem.Invalid("idempotency_key_reused", "Idempotency-Key belongs to a different request")
		}
		err = json.Unmarshal(stored.Result, &result)
		return result, err
	}
	if !IsNoRows(err) {
		return result, fmt.Errorf("get idempotency key: %w", err)
	}

	if result, err = change(tx); err != nil {
		return result, err
	}
	encodedResult, err := json.Marshal(result)
	if err != nil {
		return result, fmt.Errorf("encode result for idempotency key: %w", err)
	}
	return result, tx.InsertIdempotencyKey(ctx, queries.InsertIdempotencyKeyParams{
		ActorID: tx.Actor.ID, Key: request.key, RequestHash: request.hash, Result: encodedResult, CreatedAt: tx.Now,
	})
}
