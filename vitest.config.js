import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './backend/testing/cluster.js';

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));

// In Node, the phone's storage code runs over stand-ins for the native modules under it.
const phoneModules = Object.fromEntries(
  ['expo-crypto', 'expo-file-system', 'expo-secure-store', 'expo-sqlite/kv-store'].map((name) => [
    name,
    here('frontend/testing/native-storage.js'),
  ]),
);

const project = (name, include, env) => ({
  resolve: {
    alias: {
      '@': here('frontend'),
      '@rules': here('rules/index.js'),
      '#platform': here('backend/platform'),
      '#testing': here('backend/testing'),
      ...phoneModules,
    },
  },
  test: {
    name,
    include: [include],
    env,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 20 } },
  },
});

export default defineConfig({
  test: {
    globalSetup: 'backend/testing/global-setup.js',
    projects: [
      project('rules', 'rules/**/*.test.js'),
      project('embedded', 'backend/**/*.test.js'),
      ...(findPostgres() ? [project('postgres', 'backend/**/*.test.js', { TEST_DATABASE: 'postgres' })] : []),
      project('client', 'frontend/{stores,services}/**/*.test.js'),
    ],
  },
});
