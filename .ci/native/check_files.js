// Reports the syntax errors of the files named as arguments.
const fs = require('node:fs');
const {findChecker} = require('./checkers');

async function checkFiles(filePaths) {
  let checkedCount = 0;
  for (const filePath of filePaths) {
    const checkSource = findChecker(filePath);
    if (!checkSource) {
      continue;
    }
    checkedCount += 1;
    try {
      await checkSource(fs.readFileSync(filePath, 'utf8'));
    } catch (error) {
      console.error(`${filePath}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  console.log(`Checked the syntax of ${checkedCount} native files.`);
}

checkFiles(process.argv.slice(2));
