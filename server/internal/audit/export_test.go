package audit

// The tests rewrite a chain as someone with access to the database and the source would.
var (
	HashEvent   = hashEvent
	HashRecords = hashRecords
)

// GetHashedFieldsByTable returns each table's select list.
func GetHashedFieldsByTable() map[string]string {
	fieldsByTable := map[string]string{}
	for _, table := range recordTables {
		fieldsByTable[table.name] = table.fields
	}
	return fieldsByTable
}
