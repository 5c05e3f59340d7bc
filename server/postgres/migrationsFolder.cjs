// CommonJS, because Jest cannot run import.meta.
module.exports = require('node:path').join(__dirname, 'migrations');
