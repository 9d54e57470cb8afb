import { useEffect } from 'react';

import { DirectionPicker } from './DirectionPicker';
import { updateDraft, useDraftStore } from '../../hooks/useDraftStore';
import { useInterpretation } from '../../hooks/useInterpretation';

/** Edits the draft's direction, and stores with it the hardware finish that its text asks for. */
export function DraftDirection({ noneDescription }) {
  const direction = useDraftStore((draft) => draft.direction);
  const interpretation = useInterpretation(direction);
  const hardwareFinish = interpretation?.data?.hardwareFinish;

  useEffect(() => {
    if (hardwareFinish && hardwareFinish !== direction.hardwareFinish) {
      updateDraft({ direction: { ...direction, hardwareFinish } });
    }
  }, [direction, hardwareFinish]);

  return (
    <DirectionPicker
      direction={direction}
      interpretation={interpretation}
      noneDescription={noneDescription}
      onChange={(value) => updateDraft({ direction: value })}
    />
  );
}
