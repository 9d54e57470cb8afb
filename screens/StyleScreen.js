import { useTranslation } from 'react-i18next';

import { SuggestedStyle } from '../components/advice/SuggestedStyle';
import { Button } from '../components/Button';
import { FooterHint } from '../components/FooterHint';
import { DraftDirection } from '../components/project/DraftDirection';
import { StepIndicator } from '../components/project/StepIndicator';
import { StyleChoices } from '../components/project/StyleChoices';
import { ScrollScreen } from '../components/Screen';
import { colors } from '../constants/theme';
import {
  HARDWARE_FINISHES,
  HEADINGS_BY_TREATMENT,
  LENGTHS,
  MOUNTS,
  OPENING_STATES_BY_TREATMENT,
  TREATMENTS
} from '../constants/treatments';
import { updateDraft, useDraftStore } from '../hooks/useDraftStore';
import { useServices } from '../hooks/useServices';
import { describeStyle } from '../libs/generation';
import { changeStyle, isLengthAvailable, resolveHardwareFinish } from '../libs/style';
import { openStep } from '../navigation/projectSteps';
import { ROUTES } from '../navigation/routes';

export function StyleScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const style = useDraftStore((draft) => draft.style);
  const fabricHex = useDraftStore((draft) => draft.fabrics[0]?.hex ?? colors.primary);
  const hardwareFinish = useDraftStore((draft) =>
    resolveHardwareFinish(draft.style, draft.direction)
  );
  const { treatment, mount } = style;
  const isDrapery = treatment === 'drapery';

  function selectValue(field, value) {
    haptics.signalSelection();
    updateDraft({ style: changeStyle(style, field, value) });
  }

  const getChoiceProps = (field) => ({
    field,
    title: t(`style.${field}`, { context: treatment }),
    style: { ...style, hardwareFinish },
    fabricHex,
    onChange: selectValue
  });

  const footer = (
    <>
      <FooterHint message={describeStyle(style)} />
      <Button label={t('common.continue')} onPress={() => openStep(navigation, ROUTES.review)} />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StepIndicator step="style" />
      <SuggestedStyle />
      <StyleChoices {...getChoiceProps('treatment')} values={TREATMENTS} />
      <StyleChoices
        {...getChoiceProps('heading')}
        values={HEADINGS_BY_TREATMENT[treatment]}
        columnCount={isDrapery ? 2 : 3}
      />
      <StyleChoices {...getChoiceProps('mount')} values={MOUNTS} />
      <StyleChoices
        {...getChoiceProps('length')}
        values={LENGTHS}
        isAvailable={(length) => isLengthAvailable(mount, length)}
        note={mount === 'inside' ? t('style.insideMountLength') : undefined}
      />
      <StyleChoices
        {...getChoiceProps('openingState')}
        values={OPENING_STATES_BY_TREATMENT[treatment]}
      />
      <DraftDirection noneDescription={t('direction.none.description')} />
      {isDrapery && (
        <StyleChoices {...getChoiceProps('hardwareFinish')} values={HARDWARE_FINISHES} />
      )}
    </ScrollScreen>
  );
}
