// app.config.ts has already taught Node to load TypeScript.
module.exports = require('../../plugins/iosWidgets.ts').widgetTarget;
