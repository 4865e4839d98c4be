version: '2'

linters:
  default: standard
  enable:
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - gosec
    - modernize
    - nilerr
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        # cmd -> server -> features -> shared packages
        import-direction:
          list-mode: lax
          files:
            - '**/internal/**'
            - '!**/internal/server/**'
            - '!$test'
          deny:
            - pkg: holadia/backend/internal/server$
              desc: only cmd imports the server
            - pkg: holadia/backend/internal/assistant$
              desc: &feature only the server imports a feature; declare the interface that you need
            - { pkg: holadia/backend/internal/auth$, desc: *feature }
            - { pkg: holadia/backend/internal/business$, desc: *feature }
            - { pkg: holadia/backend/internal/datasync$, desc: *feature }
            - { pkg: holadia/backend/internal/photo$, desc: *feature }
            - { pkg: holadia/backend/internal/realtime$, desc: *feature }
    errcheck:
      check-blank: true
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    nolintlint:
      require-explanation: true
      require-specific: true
    revive:
      enable-default-rules: true
      rules:
        - name: file-length-limit
          arguments: [{ max: 300 }]
  exclusions:
    rules:
      - path: _test\.go
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [holadia/backend]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
