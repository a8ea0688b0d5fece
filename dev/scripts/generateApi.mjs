import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString } from 'openapi-typescript';
import { runPython } from './python.mjs';

const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

const openApiJson = runPython(['-m', 'waypost', 'print-openapi'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  maxBuffer: Infinity,
});
const contentsByPath = {
  'server/openapi.json': openApiJson,
  'src/api/schema.d.ts': HEADER + astToString(await generateTypes(openApiJson)),
};

for (const [filePath, content] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
