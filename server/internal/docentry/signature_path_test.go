package docentry

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fallbuch/server/internal/problem"
)

func FuzzCheckSignaturePath_AcceptsOnlyMoveAndLineCommands(f *testing.F) {
	for _, path := range []string{"M40 200 L120 80", "M1,1L600,300", "", "M1 1", `M1 1 L99 99"/><script>`} {
		f.Add(path)
	}

	f.Fuzz(func(t *testing.T, path string) {
		if err := checkSignaturePath(path); err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
			return
		}
		require.Empty(t, strings.Trim(path, "ML0123456789, "))
		require.Contains(t, path, "L")
	})
}
