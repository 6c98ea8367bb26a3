#!/usr/bin/env bash
# Regenerates glyphs/ from the app's fonts. Run it after `npm ci`, when a map font changes.
set -euo pipefail
cd "$(dirname "$0")"

font_root=../../../node_modules/@expo-google-fonts
work_directory=$(mktemp -d)
trap 'rm -r "$work_directory"' EXIT

# Usage: generate_glyphs FONT_FILE SLUGIFIED_FONT_STACK RANGE...
generate_glyphs() {
  npx --yes --package fontnik@0.7.7 build-glyphs "$font_root/$1" "$work_directory"
  mkdir -p "glyphs/$2"
  for range in "${@:3}"; do cp "$work_directory/$range.pbf" "glyphs/$2/"; done
}

# Latin-1, Latin Extended, Vietnamese and punctuation.
label_ranges=(0-255 256-511 512-767 7680-7935 8192-8447)
generate_glyphs hanken-grotesk/400Regular/HankenGrotesk_400Regular.ttf hanken-grotesk-regular "${label_ranges[@]}"
generate_glyphs hanken-grotesk/600SemiBold/HankenGrotesk_600SemiBold.ttf hanken-grotesk-semibold "${label_ranges[@]}"
# Cluster counts and stop numbers.
generate_glyphs archivo/800ExtraBold/Archivo_800ExtraBold.ttf archivo-extrabold 0-255
