package assignment

import "fallbuch/server/internal/feature"

// Module lists the sync entities and jobs of this package.
var Module = feature.Module{}
