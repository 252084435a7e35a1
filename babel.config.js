module.exports = {
  presets: ['babel-preset-expo'],
  // Migrations and illustrations are bundled as strings.
  plugins: [['inline-import', { extensions: ['.sql', '.svg'] }]],
};
