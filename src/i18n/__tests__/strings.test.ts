import * as namespaces from '../strings';

/** Maps every string of `tree`, except singular forms, to its sorted interpolation parameters. */
function mapToParameters(tree) {
  if (typeof tree === 'string') return [...new Set(tree.match(/{{\w+/g))].sort();
  const entries = Object.entries(tree).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, value]) => [key, mapToParameters(value)]));
}

it.each(Object.entries(namespaces))(
  'interpolates the same parameters in both languages of %s',
  (_name, { en, zh }) => {
    expect(mapToParameters(zh)).toEqual(mapToParameters(en));
  },
);
