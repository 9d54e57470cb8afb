import { useDerivedValue } from 'react-native-reanimated';

import { GuideLine } from './GuideLine';
import { Knob, Marker } from './Marker';
import { findFloorCenter, findFloorPoint } from '../../libs/editor/shapes';

/** The server's `floorLine`, moved to the dragged point or else to `floorPoint`. */
export function FloorGuide({ floorLine, floorPoint, view, drag }) {
  const anchor = useDerivedValue(() =>
    drag.get()?.kind === 'floor' ? drag.get().focus : floorPoint
  );
  const ends = useDerivedValue(() =>
    [floorLine.start, floorLine.end].map(([x]) => findFloorPoint(floorLine, anchor.get(), x))
  );
  const center = useDerivedValue(() => findFloorCenter(floorLine, anchor.get()));

  return (
    <>
      <GuideLine points={ends} view={view} />
      <Marker point={center} view={view}>
        <Knob />
      </Marker>
    </>
  );
}
