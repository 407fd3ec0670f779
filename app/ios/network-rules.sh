#!/bin/sh
# An Xcode build phase. Only a debug build may use cleartext, to reach Metro and
# `npm run dev`.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$SRCROOT/.."
if ! grep -Eq "^(export +)?API_URL *= *[\"']?https://" "${ENVFILE:-.env}"; then
  echo 'error: A release needs an https:// API_URL in app/.env.' >&2
  exit 1
fi
