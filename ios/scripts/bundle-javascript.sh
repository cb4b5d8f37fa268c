#!/bin/sh
# Runs React Native's bundling step with the Expo CLI, which inlines the EXPO_PUBLIC_ variables.
set -eu

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")
export CLI_PATH

# A debug build loads its bundle from the development server.
if [ "$CONFIGURATION" = Debug ]; then
  export SKIP_BUNDLING=1
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
