#!/bin/sh
# An Xcode build phase. It fails a release build whose settings are incomplete.
[ "$CONFIGURATION" = Release ] || exit 0

for name in TRACTION_GOOGLE_IOS_CLIENT_PREFIX TRACTION_GOOGLE_WEB_CLIENT_ID; do
  if [ -z "$(printenv "$name")" ]; then
    echo "error: Missing build setting: $name"
    exit 1
  fi
done

case "$TRACTION_API_URL" in
  https://*[!/]) ;;
  *)
    echo "error: Expected an https URL without a trailing slash: TRACTION_API_URL=$TRACTION_API_URL"
    exit 1
    ;;
esac
