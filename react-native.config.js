const path = require('node:path');

module.exports = {
  dependencies: {
    'dayleaf-native': {root: path.join(__dirname, 'native')},
  },
};
