const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** Points TMPDIR at one directory for the whole run, and removes it when the run ends. */
module.exports = function setUpRunDirectory() {
  const runDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rackside-'));
  // Test servers run as an unprivileged user, who must be able to enter the directory.
  fs.chmodSync(runDirectory, 0o1777);
  process.env.TMPDIR = runDirectory;
  process.on('exit', () => fs.rmSync(runDirectory, { recursive: true, force: true }));
};
