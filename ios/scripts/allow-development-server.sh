#!/bin/sh
# Allows cleartext traffic on the local network in a debug build's Info.plist, for the development server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$SCRIPT_INPUT_FILE_0"
fi
