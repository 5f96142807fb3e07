// CommonJS, because it is the one way to load JSON that Node, Metro and Jest share.
exports.arabic = require('i18n-iso-countries/langs/ar.json').countries;
exports.english = require('i18n-iso-countries/langs/en.json').countries;
