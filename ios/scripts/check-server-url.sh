#!/bin/sh
# An Xcode build phase. Fails any build but Debug whose photo server URL is not a public https URL.
set -eu

[ "${CONFIGURATION:-}" = Debug ] && exit 0

url=${DOORKEY_PHOTO_SERVER_URL:-}

match_url() {
  printf '%s\n' "$url" | grep -Eiq "$1"
}

fail_build() {
  echo "error: The photo server URL '$url' $1. Set DOORKEY_PHOTO_SERVER_URL_Release in ios/Doorkey.xcconfig." >&2
  exit 1
}

port_and_path='(:[0-9]+)?(/[^[:space:]]*)?$'
reserved_domain='(example\.(com|net|org)|example|invalid|local|localhost|test)'

if ! match_url "^https://([a-z0-9-]+\.)+[a-z][a-z0-9-]*$port_and_path"; then
  fail_build 'is not an https URL with a domain name'
fi
if match_url "^https://([a-z0-9-]+\.)*$reserved_domain$port_and_path"; then
  fail_build 'is a placeholder'
fi
