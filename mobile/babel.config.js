module.exports = (api) => ({
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  plugins: api.env('test') ? ['./testing/babel-require-context'] : [],
});
