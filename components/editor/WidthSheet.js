import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WIDTH_RANGES } from '../../constants/editor';
import {
  convertWidth,
  describeWidth,
  formatWidthValue,
  getLocaleUnit,
  widthSchema
} from '../../libs/editor/width';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { SegmentedControl } from '../SegmentedControl';

const MAX_TEXT_LENGTH = 32;
// Inches need a space and a slash, which the decimal pad lacks.
const KEYBOARD_TYPES = { in: 'numbers-and-punctuation', cm: 'decimal-pad' };

/** Asks for a window's real width. `onChange` gets `{ value, unit }`, or null for an empty field. */
export function WidthSheet({ width, preferredUnit, onChange, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(widthSchema),
    defaultValues: {
      text: width ? formatWidthValue(width) : '',
      unit: width?.unit ?? preferredUnit ?? getLocaleUnit()
    }
  });
  const { field: unitField } = useController({ control, name: 'unit' });
  const unit = unitField.value;
  const text = useWatch({ control, name: 'text' });
  const typedWidth = widthSchema.safeParse({ text, unit }).data?.width;

  const submitWidth = handleSubmit((result) => {
    onChange(result.width);
    onClose();
  });

  function changeUnit(value) {
    unitField.onChange(value);
    clearErrors();
  }

  const hint = typedWidth
    ? t('editor.width.conversion', {
        typed: describeWidth(typedWidth),
        converted: describeWidth(convertWidth(typedWidth))
      })
    : t('editor.width.hint');

  return (
    <BottomSheet
      title={t('editor.width.title')}
      onClose={onClose}
      footer={<Button label={t('editor.width.submit')} onPress={submitWidth} />}
    >
      <FormField
        control={control}
        name="text"
        label={t('editor.width.label')}
        placeholder={t(`editor.width.placeholder.${unit}`)}
        hint={hint}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPES[unit]}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submitWidth}
      />
      <SegmentedControl
        label={t('editor.width.unit')}
        options={Object.keys(WIDTH_RANGES).map((value) => ({
          value,
          label: t(`editor.width.units.${value}`)
        }))}
        value={unit}
        onChange={changeUnit}
      />
      <AppText variant="label" color="textMuted">
        {t('editor.width.purpose')}
      </AppText>
    </BottomSheet>
  );
}
