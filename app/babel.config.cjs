module.exports = function configureBabel(api) {
  if (api.env('production') && !/^https:\/\/[^/]+$/.test(process.env.MESURA_SERVER_URL ?? '')) {
    throw new Error('A release bundle requires MESURA_SERVER_URL to be an https:// origin without a trailing slash');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: ['MESURA_SERVER_URL'] }],
    ],
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
