import { DEFAULT_STYLE_BY_TREATMENT } from '../../constants/treatments';
import { applySuggestion } from '../../libs/advice';
import { buildGenerationRequest, createDraftFromGeneration } from '../../libs/draft';
import { describeRepeat } from '../../libs/fabric';
import {
  changeStyle,
  formatDirection,
  planVariants,
  resolveHardwareFinish
} from '../../libs/style';

const { drapery, roman } = DEFAULT_STYLE_BY_TREATMENT;

test('selecting the current treatment again keeps the other choices', () => {
  const style = { ...drapery, heading: 'grommet' };

  expect(changeStyle(style, 'treatment', 'drapery')).toEqual(style);
});

test('returning to an outside mount restores the default length', () => {
  const insideStyle = changeStyle(drapery, 'mount', 'inside');

  expect(changeStyle(insideStyle, 'mount', 'outside').length).toBe('floor');
});

test("a suggestion sets the mount with its length, and keeps the user's opening state", () => {
  const suggestion = { treatment: 'drapery', heading: 'grommet', mount: 'inside', length: 'sill' };

  expect(applySuggestion({ ...drapery, openingState: 'closed' }, suggestion)).toMatchObject({
    ...suggestion,
    openingState: 'closed'
  });
});

test("the user's finish wins over the direction's", () => {
  expect(resolveHardwareFinish({ hardwareFinish: 'wood' }, { choice: 'traditional' })).toBe('wood');
});

test('a custom direction of only spaces is no direction', () => {
  expect(formatDirection({ choice: 'custom', text: '  ' })).toBeNull();
});

test('a repeated fabric takes the next opening state, and wraps around', () => {
  expect(planVariants(['a', 'b'], { ...roman, openingState: 'closed' }, 3)).toEqual([
    { fabric: 'a', openingState: 'closed' },
    { fabric: 'b', openingState: 'closed' },
    { fabric: 'a', openingState: 'open' }
  ]);
});

test.each([
  [{ repeatWidthM: 0.1016, repeatHeightM: 0.254 }, '4 × 10 in (10.2 × 25.4 cm)'],
  [{ repeatWidthM: 0.1, repeatHeightM: null }, '3.9 in (10 cm)'],
  [{ repeatWidthM: null, repeatHeightM: null }, null]
])('the repeat %j reads %s', (fabric, expected) => {
  expect(describeRepeat(fabric)).toBe(expected);
});

describe('a draft created from a generation', () => {
  const request = {
    ...drapery,
    projectId: 'project',
    fabricIds: ['linen'],
    hardwareFinish: 'brass',
    direction: 'Warm',
    variants: 3
  };
  const linen = { id: 'linen', active: true };

  test('repeats its request', () => {
    const draft = createDraftFromGeneration({ ...request, fabrics: [linen] });

    expect(buildGenerationRequest(draft)).toEqual(request);
  });

  test('omits an inactive fabric', () => {
    const fabrics = [{ id: 'silk', active: false }, linen];

    expect(createDraftFromGeneration({ ...request, fabrics }).fabrics).toEqual([linen]);
  });
});
