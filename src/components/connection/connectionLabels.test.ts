import { abbreviateServerName } from './connectionLabels';

test.each([
  ['web-01', 'W1'],
  ['web-prod-12', 'W12'],
  ['db-primary', 'DP'],
  ['nas', 'NA'],
  ['🚀 launch', '🚀L'],
  ['--', '--'],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(abbreviateServerName(name)).toBe(expected);
});
