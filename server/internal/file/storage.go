package file

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"

	"filippo.io/age"
	"github.com/google/uuid"

	"fallbuch/server/internal/config"
)

// Storage keeps the bytes of files, encrypted with age. Plaintext never touches the disk.
type Storage struct {
	directory string
	identity  *age.X25519Identity
}

// storedContent describes the plaintext under a storage key.
type storedContent struct {
	storageKey string
	sizeBytes  int
	sha256     string
}

// NewStorage uses FILE_DIRECTORY and FILE_ENCRYPTION_KEY.
func NewStorage(settings config.Config) Storage {
	return Storage{directory: settings.FileDirectory, identity: settings.FileEncryptionKey.Identity}
}

// save streams content to a new storage key. The bytes are durable when it returns, and nothing
// is left behind when it fails.
func (s Storage) save(orgID uuid.UUID, content io.Reader) (stored storedContent, err error) {
	name := uuid.NewString()
	stored.storageKey = path.Join(orgID.String(), name[:2], name)
	filePath := filepath.Join(s.directory, stored.storageKey)
	if err := os.MkdirAll(filepath.Dir(filePath), 0o700); err != nil {
		return stored, err
	}
	output, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600) //nolint:gosec // The path holds only generated ids.
	if err != nil {
		return stored, err
	}
	defer func() {
		if err = errors.Join(err, output.Close()); err != nil {
			err = errors.Join(err, os.Remove(filePath))
		}
	}()

	encrypter, err := age.Encrypt(output, s.identity.Recipient())
	if err != nil {
		return stored, err
	}
	digest := sha256.New()
	byteCount, err := io.Copy(io.MultiWriter(encrypter, digest), content)
	if err != nil {
		return stored, err
	}
	stored.sizeBytes, stored.sha256 = int(byteCount), hex.EncodeToString(digest.Sum(nil))
	return stored, errors.Join(encrypter.Close(), output.Sync(), syncDirectory(filepath.Dir(filePath)))
}

func syncDirectory(directoryPath string) error {
	directory, err := os.Open(directoryPath) //nolint:gosec // The path holds only generated ids.
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Open returns the plaintext under storageKey.
func (s Storage) Open(storageKey string) (io.ReadCloser, error) {
	input, err := os.OpenInRoot(s.directory, storageKey)
	if err != nil {
		return nil, fmt.Errorf("open storage key %s in FILE_DIRECTORY: %w", storageKey, err)
	}
	plaintext, err := age.Decrypt(input, s.identity)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt storage key %s with FILE_ENCRYPTION_KEY: %w", storageKey, err), input.Close())
	}
	return struct {
		io.Reader
		io.Closer
	}{plaintext, input}, nil
}

// CopyVerified writes the plaintext under storageKey to output, then fails unless it had expectedSHA256.
func (s Storage) CopyVerified(output io.Writer, storageKey, expectedSHA256 string) error {
	content, err := s.Open(storageKey)
	if err != nil {
		return err
	}
	defer content.Close()
	digest := sha256.New()
	if _, err := io.Copy(io.MultiWriter(output, digest), content); err != nil {
		return fmt.Errorf("read storage key %s: %w", storageKey, err)
	}
	if actual := hex.EncodeToString(digest.Sum(nil)); actual != expectedSHA256 {
		return fmt.Errorf("storage key %s has SHA-256 %s, expected %s", storageKey, actual, expectedSHA256)
	}
	return nil
}

// remove succeeds if storageKey is already gone.
func (s Storage) remove(storageKey string) error {
	if err := os.Remove(filepath.Join(s.directory, storageKey)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove storage key %s: %w", storageKey, err)
	}
	return nil
}
