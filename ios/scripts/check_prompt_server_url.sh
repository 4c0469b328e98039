#!/bin/sh
# Xcode build phase: fails a release build that has no HTTPS prompt server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "${DAYLEAF_PROMPT_SERVER_URL:-}" in
  https://[!/]*) ;;
  *)
    echo "error: DAYLEAF_PROMPT_SERVER_URL must be an https:// address, but is \"${DAYLEAF_PROMPT_SERVER_URL:-}\"" >&2
    exit 1
    ;;
esac
