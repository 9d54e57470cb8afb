import { ROLES, UNSET_ROLE } from '../../constants/account';
import * as editor from '../../constants/editor';
import { COLOR_FAMILY_SAMPLES, OPACITIES } from '../../constants/fabrics';
import * as treatments from '../../constants/treatments';
import { GENERATION_STAGES } from '../../libs/generation';
import { i18n } from '../../locales';

const { schemas } = require('../../server/openapi.json').components;

test.each([
  ['ColorFamily', Object.keys(COLOR_FAMILY_SAMPLES)],
  ['GenerationStage', GENERATION_STAGES],
  ['HardwareFinish', treatments.HARDWARE_FINISHES],
  ['Heading', Object.values(treatments.HEADINGS_BY_TREATMENT).flat()],
  ['Length', treatments.LENGTHS],
  ['LengthUnit', Object.keys(editor.WIDTH_RANGES)],
  ['Mount', treatments.MOUNTS],
  ['Opacity', OPACITIES],
  ['OpeningState', treatments.OPENING_STATES_BY_TREATMENT.drapery],
  ['Role', [...ROLES, UNSET_ROLE]],
  ['StrokeMode', Object.keys(editor.BRUSH_COLORS)],
  ['Treatment', treatments.TREATMENTS]
])("the app offers exactly the API's values of %s", (schemaName, values) => {
  expect(new Set(values)).toEqual(new Set(schemas[schemaName].enum));
});

test.each([
  ['ColorFamily', 'colorFamily.*'],
  ['Fiber', 'fiber.*'],
  ['GenerationStage', 'generation.stage.*'],
  ['GenerationStatus', 'generation.status.*'],
  ['HardwareFinish', 'hardwareFinish.*.description'],
  ['Heading', 'heading.*.description'],
  ['LedgerType', 'activity.ledgerType.*'],
  ['Length', 'length.*.description'],
  ['Mount', 'mount.*.description'],
  ['Opacity', 'opacity.*.description'],
  ['OpeningState', 'openingState.*.description'],
  ['Pattern', 'pattern.*'],
  ['PaymentStatus', 'activity.paymentStatus.*'],
  ['QuotaReason', 'activity.reason.*'],
  ['Store', 'activity.store.*'],
  ['Treatment', 'treatment.*.description']
])('every value of %s has its text at %s', (schemaName, keyPattern) => {
  const keys = schemas[schemaName].enum.map((value) => keyPattern.replace('*', value));

  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test("the editor keeps to the API's limits", () => {
  const { windows, strokes } = schemas.ProjectUpdate.properties;
  const { radius, points } = schemas.Stroke.properties;
  const [coordinate] = points.items.prefixItems;

  expect(editor).toMatchObject({
    MAX_WINDOW_COUNT: windows.anyOf[0].maxItems,
    MAX_STROKE_COUNT: strokes.anyOf[0].maxItems,
    MAX_STROKE_POINT_COUNT: points.maxItems,
    MIN_STROKE_RADIUS: radius.minimum,
    MAX_STROKE_RADIUS: radius.maximum,
    MIN_COORDINATE: coordinate.minimum,
    MAX_COORDINATE: coordinate.maximum
  });
});
