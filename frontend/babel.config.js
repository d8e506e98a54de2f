module.exports = (api) => {
  api.cache(true);
  // zustand uses import.meta, which would blank the page in a browser.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
