const { expo } = require('@steady/app/app.json');

// The app's own configuration, with its relative paths pointed back at `app/`.
module.exports = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../app/') : value,
);
