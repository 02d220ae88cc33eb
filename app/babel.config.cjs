module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['MESURA_SERVER_URL'] }],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
