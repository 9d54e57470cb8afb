import { G } from 'react-native-svg';

import { Canvas } from './Canvas';
import { Drapery } from './Drapery';
import { DRAPERY_HEADINGS, Hardware } from './DraperyHeadings';
import { RomanShade } from './RomanShade';
import { Room } from './Room';

const WINDOW_CLOSE_UP = 'translate(-27 -10) scale(1.45)';

// The opening state in which the difference between the values of a field is easiest to see.
const OPENING_STATES = {
  drapery: { mount: 'open', length: 'open' },
  roman: { heading: 'half_open', mount: 'half_open', length: 'closed' }
};

function Drawing({ field, style, paints }) {
  if (field === 'hardwareFinish') return <Hardware paints={paints} />;

  if (field === 'heading' && style.treatment === 'drapery') {
    const Heading = DRAPERY_HEADINGS[style.heading];
    return <Heading paints={paints} />;
  }

  const Treatment = style.treatment === 'drapery' ? Drapery : RomanShade;
  const openingState = OPENING_STATES[style.treatment][field] ?? style.openingState;
  const isCloseUp = field === 'heading' || (field === 'mount' && style.treatment === 'roman');

  return (
    <G transform={isCloseUp ? WINDOW_CLOSE_UP : undefined}>
      <Room />
      <Treatment
        paints={paints}
        style={{ ...style, openingState, ...(isCloseUp && { length: 'sill' }) }}
      />
    </G>
  );
}

/** Draws `style` in the fabric's color so that its value of `field` stands out. */
export function StyleIllustration({ field, style, fabricHex }) {
  return (
    <Canvas fabricHex={fabricHex} hardwareFinish={style.hardwareFinish}>
      {(paints) => <Drawing field={field} style={style} paints={paints} />}
    </Canvas>
  );
}
