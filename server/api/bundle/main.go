// Command bundle merges api/base.yaml and api/resources/*.yaml into api/openapi.yaml.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v3"
)

const header = "# Generated from base.yaml and resources/*.yaml. Do not edit.\n"

func main() {
	if err := writeBundle(); err != nil {
		log.Fatal(err)
	}
}

func writeBundle() error {
	resourcePaths, err := filepath.Glob("api/resources/*.yaml")
	if err != nil {
		return err
	}
	bundle := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range append([]string{"api/base.yaml"}, resourcePaths...) {
		if err := mergeFile(bundle, path); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile("api/openapi.yaml", output.Bytes(), 0o600)
}

func mergeFile(bundle *yaml.Node, path string) error {
	source, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(source, &document); err != nil {
		return err
	}
	return mergeMappings(bundle, document.Content[0])
}

// mergeMappings adds the keys of source to target, and fails for a value that both define.
func mergeMappings(target, source *yaml.Node) error {
	target.Style = 0
	for index := 0; index < len(source.Content); index += 2 {
		key, value := source.Content[index], source.Content[index+1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
			continue
		}
		if existing.Kind != yaml.MappingNode {
			return fmt.Errorf("%s is defined twice", key.Value)
		}
		if err := mergeMappings(existing, value); err != nil {
			return fmt.Errorf("%s: %w", key.Value, err)
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for index := 0; index < len(mapping.Content); index += 2 {
		if mapping.Content[index].Value == key {
			return mapping.Content[index+1]
		}
	}
	return nil
}
