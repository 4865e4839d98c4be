package: api
output: internal/api/api.gen.go
generate:
  models: true
  std-http-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket messages are schemas that no path refers to.
  skip-prune: true
compatibility:
  always-prefix-enum-values: true
