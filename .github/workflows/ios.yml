name: iOS build

on:
  pull_request:
  push:
    branches: [main]

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 60
    strategy:
      fail-fast: false
      matrix:
        configuration: [Debug, Release]
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 24
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: npm run test:swift
      - run: bundle exec pod install
        working-directory: ios
      # The product is discarded, so any public https URL serves as the photo server.
      - name: Build the app and the keyboard, unsigned
        run: >
          xcodebuild build -quiet
          -workspace ios/Doorkey.xcworkspace
          -scheme Doorkey
          -configuration ${{ matrix.configuration }}
          -destination generic/platform=iOS
          -derivedDataPath "$RUNNER_TEMP/DerivedData"
          CODE_SIGNING_ALLOWED=NO
          DOORKEY_PHOTO_SERVER_URL_Release="$GITHUB_SERVER_URL"
      - name: Check that the app embeds the keyboard
        run: test -d "$RUNNER_TEMP/DerivedData/Build/Products/${{ matrix.configuration }}-iphoneos/Doorkey.app/PlugIns/DoorkeyKeyboard.appex"
