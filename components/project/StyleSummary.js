import { useTranslation } from 'react-i18next';

import { formatDirection, resolveHardwareFinish } from '../../libs/style';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';

export function StyleSummary({ style, direction }) {
  const { t } = useTranslation();
  const values = { ...style, hardwareFinish: resolveHardwareFinish(style, direction) };
  const fields = ['treatment', 'heading', 'mount', 'length'];
  if (style.treatment === 'drapery') fields.push('hardwareFinish');
  const directionText =
    direction.choice === 'custom'
      ? formatDirection(direction)
      : direction.choice && t(`direction.${direction.choice}.label`);

  return (
    <Card>
      {fields.map((field) => (
        <DetailRow
          key={field}
          label={t(`style.${field}`, { context: style.treatment })}
          value={t(`${field}.${values[field]}.label`)}
        />
      ))}
      {directionText && <DetailRow label={t('review.direction')} value={directionText} />}
    </Card>
  );
}
