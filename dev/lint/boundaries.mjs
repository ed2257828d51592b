// Who may import whom. A later block replaces an earlier one's list for its
// files, so each lists everything that applies.

function ban(regex, message, options) {
  return { regex, message, ...options };
}

function within(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const TYPES_ALLOWED = { allowTypeImports: true };

const everywhere = [ban('^\\.', 'Use an absolute import.')];

const source = [
  ...everywhere,
  ban(
    '^@(dev|test|bench)/',
    'An entry point in dev/ or test/ hands stand-ins in.'
  )
];

const domain = [
  ...source,
  ban(
    '^(node:|react|expo|@/|@server/|@ironcue/watch/)',
    'The domain imports neither side, nor React, nor Node.'
  )
];

const server = [
  ...source,
  ban('^@/', 'Share code with the app through the domain.')
];
const noDrizzle = ban(
  '^(drizzle-orm|pg$|@server/db/schema)',
  'Only repositories touch the database.',
  TYPES_ALLOWED
);
const noRoutes = ban(
  '\\.routes$',
  'Routes call services, not the other way round.'
);

const native = [
  ...source,
  ban('^(node:|@server/)', 'The app runs on phones and watches.'),
  ban(
    '^lucide-react-native$',
    'Import icons one by one: the barrel adds 2 MB.',
    TYPES_ALLOWED
  ),
  ban(
    '^date-fns$',
    'Import functions one by one: the bundler keeps the whole barrel.'
  ),
  ban('^react-native$', 'Alert does nothing in a browser: use ask().', {
    importNames: ['Alert']
  })
];
const app = [
  ...native,
  ban('^@ironcue/watch/', 'Share code with the watch through the domain.')
];
const watch = [
  ...native,
  ban(
    '^@/(?!theme/(colors\\.json|typefaces)$)',
    'Of the phone app, the watch takes only the colours and typefaces.'
  )
];
const belowNavigation = [
  ...app,
  ban('^@/navigation/|/screens/', 'Only navigation imports screens.')
];
const features = [
  ...belowNavigation,
  ban(
    '^@shopify/flash-list$',
    'Use LongList, which survives a list that shrinks.',
    TYPES_ALLOWED
  )
];
const shared = [
  ...belowNavigation,
  ban('^@/features/', 'Shared code imports no feature.')
];
const noReact = ban(
  '^(react$|react-native$|@/components/|@/providers/)|/hooks/',
  'This layer runs without React.',
  TYPES_ALLOWED
);

const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

export const boundaries = [
  within(['**/*.{ts,tsx}'], everywhere),
  within(['packages/domain/**/*.ts'], domain),

  within([`${SERVER}/**/*.ts`], server),
  within([`${SERVER}/features/**/*.ts`], [...server, noDrizzle, noRoutes]),
  within(
    [`${SERVER}/**/*.routes.ts`],
    [
      ...server,
      noDrizzle,
      ban('\\.repository$', 'Routes go through a service.')
    ]
  ),
  within(
    [`${SERVER}/**/*.repository.ts`],
    [
      ...server,
      noRoutes,
      ban('\\.service$', 'Services call repositories, not the other way round.')
    ]
  ),

  within(['apps/watch/**/*.{ts,tsx}'], watch),

  within(['apps/mobile/**/*.{ts,tsx}'], app),
  within([`${APP}/features/**/*.{ts,tsx}`], features),
  within(
    [`${APP}/features/*/{screens,components}/**/*.{ts,tsx}`],
    [
      ...features,
      ban(
        '\\.repository$|^@/db/',
        'Screens reach data through a hook.',
        TYPES_ALLOWED
      )
    ]
  ),
  within([`${APP}/features/**/*.repository.ts`], [...features, noReact]),
  within(
    [`${APP}/{components,lib,locales,providers,services,theme}/**/*.{ts,tsx}`],
    shared
  ),
  within([`${APP}/{db,sync}/**/*.ts`], [...shared, noReact])
];
