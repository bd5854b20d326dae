#!/bin/sh
# Starts the production server. exec lets SIGTERM reach Node.
cd "$(dirname "$0")" || exit 1

# By default glibc keeps freed image buffers, and V8 collects them late on a
# machine with much memory. Together they double the resident size under load.
export MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
exec node --max-semi-space-size=4 --max-old-space-size=256 --import tsx src/main.ts
