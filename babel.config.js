module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    ['inline-import', { extensions: ['.sql'] }],
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
    // A failed query's error quotes its values, so a release logs nothing, libraries included.
    ...(api.env('production') ? ['transform-remove-console'] : []),
  ],
});
