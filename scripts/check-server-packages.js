const { existsSync } = require('node:fs');
const path = require('node:path');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt';

if (!existsSync(path.join(__dirname, '../server/.venv/bin/flask'))) {
  console.error(`The server's packages are not installed. Run:\n\n  ${INSTALL_COMMAND}\n`);
  process.exit(1);
}
