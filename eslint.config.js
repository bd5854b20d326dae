const reactNativeConfig = require('@react-native/eslint-config/flat');

const nonProductionImports = {
  regex: '^(\\.\\.?/)+(dev|test|server)/',
  message: 'The phone app must not import from dev/, test/ or server/.',
};

const nativeOnlyImports = {
  group: [
    '**/native/*',
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@react-native-community/netinfo',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-vision-camera',
  ],
  message: 'Only src/native/ may import a native library. Use a service.',
};

const nonDomainImports = {
  group: ['react', 'react-native', '../*'],
  message: 'src/domain/ holds pure rules, without React or I/O.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  { ignores: ['**/.build/', '**/build/', 'ios/Pods/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      ...restrictImports(nonProductionImports),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          name: 'URL',
          message:
            "React Native's URL misreads hosts. Import it from whatwg-url-minimum.",
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**'],
    rules: restrictImports(nonProductionImports, nativeOnlyImports),
  },
  {
    files: ['src/domain/**'],
    rules: restrictImports(nativeOnlyImports, nonDomainImports),
  },
];
