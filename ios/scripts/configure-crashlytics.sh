#!/bin/sh
# Xcode build phase: embeds the Crashlytics configuration in a release build and uploads its symbols.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

plist_path="$SRCROOT/Pennant/GoogleService-Info.plist"
if [ ! -f "$plist_path" ]; then
  echo "error: A release build requires $plist_path. See docs/deploying.md." >&2
  exit 1
fi

cp "$plist_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$plist_path"
