/**
 * `npm run generate:api`: writes the server's OpenAPI document and the app's
 * types for it. With `--check` it writes nothing, and fails if either is stale.
 */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {SERVER_DIRECTORY, getServerToolPath} = require('./server_tools');

async function generateFiles() {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const documentText = execFileSync(
    getServerToolPath('python'),
    ['-m', 'dayleaf_server', 'openapi'],
    {cwd: SERVER_DIRECTORY, encoding: 'utf8'},
  );
  const types = await generateTypes(JSON.parse(documentText));
  return {
    'server/openapi.json': documentText,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  };
}

async function updateFiles({isCheck}) {
  for (const [relativePath, text] of Object.entries(await generateFiles())) {
    const filePath = path.join(__dirname, '..', relativePath);
    if (!isCheck) {
      fs.writeFileSync(filePath, text);
    } else if (
      !fs.existsSync(filePath) ||
      fs.readFileSync(filePath, 'utf8') !== text
    ) {
      throw new Error(`${relativePath} is stale. Run: npm run generate:api`);
    }
  }
}

updateFiles({isCheck: process.argv.includes('--check')}).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
