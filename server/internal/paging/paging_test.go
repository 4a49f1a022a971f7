package paging_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/paging"
	"fallbuch/server/internal/problem"
)

type position struct {
	Version int64
	ID      uuid.UUID
}

func FuzzDecodeCursor_RefusesOrRoundTrips(f *testing.F) {
	valid, err := paging.EncodeCursor(position{Version: 7})
	require.NoError(f, err)
	for _, cursor := range []string{valid, "", "bnVsbA", "%"} {
		f.Add(cursor)
	}

	f.Fuzz(func(t *testing.T, cursor string) {
		decoded, err := paging.DecodeCursor(&cursor, position{})
		if err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
			return
		}
		encoded, err := paging.EncodeCursor(decoded)
		require.NoError(t, err)
		decodedAgain, err := paging.DecodeCursor(&encoded, position{})
		require.NoError(t, err)
		require.Equal(t, decoded, decodedAgain)
	})
}
