#!/bin/sh
# Writes the Google Maps key into the app bundle, where AppDelegate reads it.
set -eu

api_key=$("$NODE_BINARY" "$PROJECT_DIR/../scripts/printBuildSetting.js" GOOGLE_MAPS_IOS_API_KEY)
if [ -z "$api_key" ]; then
  echo "error: Set GOOGLE_MAPS_IOS_API_KEY in the environment or in .env. See docs/release.md." >&2
  exit 1
fi

mkdir -p "$(dirname "$SCRIPT_OUTPUT_FILE_0")"
printf '%s' "$api_key" > "$SCRIPT_OUTPUT_FILE_0"
