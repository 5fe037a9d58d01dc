const only = (name, from, to, pathNot) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: '\\.(test|stories)\\.tsx?$|/test/' },
  to: { path: to, pathNot },
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    only('data-stands-alone', '^Data/', '^(App|packages)/|node_modules/react'),
    {
      ...only('data-does-no-io', '^Data/'),
      to: { dependencyTypes: ['core'] },
    },
    only('packages-know-no-app', '^packages/', '^App/'),
    only('server-is-on-top', '^packages/(?!server)', '^packages/server/'),
    only('app-takes-catalog-only', '^App/', '^packages/(?!equipment-catalog)'),
    only(
      'components-know-no-feature',
      '^App/app/components/',
      '^App/app/(features|navigation|data|db|redux)/',
    ),
    only(
      'foundations-know-no-feature',
      '^App/app/(data|db|modules|hooks|utils)/',
      '^App/app/(features|navigation)/',
    ),
    only(
      'features-meet-at-index',
      '^App/app/features/([^/]+)/',
      '^App/app/features/',
      ['^App/app/features/$1/', '^App/app/features/[^/]+/index\\.ts$'],
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./App/tsconfig.json') },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
