const { readFileSync } = require('node:fs');

// For `tsx --require`: loads the .sql migrations as text, as Babel does for Metro and Jest.
require.extensions['.sql'] = (module, fileName) => {
  module.exports = readFileSync(fileName, 'utf8');
};
