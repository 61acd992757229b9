import { existsSync } from 'node:fs';

// Import this before reading a setting. Variables that are already set take precedence.
if (existsSync('.env')) process.loadEnvFile();
