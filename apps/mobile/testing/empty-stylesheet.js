// Jest cannot compile global.css; tests assert on roles and text, not on styles.
module.exports = {}
