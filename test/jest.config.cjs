const path = require('node:path');

// East of UTC, where a date read in UTC shortly after midnight is the previous day.
process.env.TZ = 'Europe/Vienna';

// Packages that ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@native-html',
  '(stringify|character)-entities',
  'vcard-creator',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '..'),
    roots: ['<rootDir>/mobile/src', '<rootDir>/test/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      // The entry that Metro picks on a phone; Babel finds no worklets in the CommonJS build.
      '/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/ReanimatedSwipeable.tsx',
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/app/support/native-modules.ts',
      '<rootDir>/test/property-seed.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 180_000,
  maxWorkers: 3,
};
