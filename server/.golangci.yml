version: '2'
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gocritic, gosec, nilerr, nilnil, revive, unconvert, unparam]
  settings:
    depguard:
      rules:
        features:
          files:
            [
              '**/internal/**',
              '!**/internal/httpapi/**',
              '!**/internal/app/**',
              '!**/internal/apitest/**',
              '!$test',
            ]
          deny:
            - {
                pkg: fallbuch/server/internal/httpapi,
                desc: feature packages do not depend on the HTTP layer,
              }
        production:
          files: ['!$test', '!**/internal/apitest/**']
          deny:
            - { pkg: fallbuch/server/internal/apitest, desc: test support stays in tests }
  exclusions:
    generated: strict
    presets: [comments, std-error-handling]
    rules:
      - { path: '(_test\.go|internal/apitest/)', linters: [gosec] }
formatters:
  enable: [gofmt]
