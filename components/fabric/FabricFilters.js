import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorFamilySheet } from './ColorFamilySheet';
import { OPACITIES } from '../../constants/fabrics';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

/** `filters` has `colorFamily` and `opacity`; `onChange` receives the fields that changed. */
export function FabricFilters({ filters: { colorFamily, opacity }, onChange }) {
  const { t } = useTranslation();
  const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);

  function selectColorFamily(value) {
    setIsColorSheetOpen(false);
    onChange({ colorFamily: value });
  }

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={t(colorFamily ? `colorFamily.${colorFamily}` : 'fabric.color')}
          trailingIcon="chevron-down"
          isSelected={colorFamily !== null}
          onPress={() => setIsColorSheetOpen(true)}
        />
        {OPACITIES.map((value) => (
          <Chip
            key={value}
            label={t(`opacity.${value}.label`)}
            isSelected={value === opacity}
            onPress={() => onChange({ opacity: value === opacity ? null : value })}
          />
        ))}
      </ChipRow>
      {isColorSheetOpen && (
        <ColorFamilySheet
          value={colorFamily}
          onSelect={selectColorFamily}
          onClose={() => setIsColorSheetOpen(false)}
        />
      )}
    </>
  );
}
