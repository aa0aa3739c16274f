#!/bin/sh
# Runs the development server. `exec` lets it receive this process's signals.
cd "$(dirname "$0")/../apps/server" || exit 1

if ! command -v poetry >/dev/null; then
  echo "Poetry is missing: https://python-poetry.org/docs/#installation" >&2
  exit 1
fi
if ! poetry run python -c "import honcho" 2>/dev/null; then
  echo "The server's packages are missing: run 'poetry -C apps/server install'" >&2
  exit 1
fi
exec poetry run python -m dev "$@"
