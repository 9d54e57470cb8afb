import { useTranslation } from 'react-i18next';

import { PaletteThumbnail } from './advice/PaletteThumbnail';
import { Badge } from './Badge';
import { ListRow } from './ListRow';
import { Thumbnail } from './Thumbnail';
import { formatDay } from '../libs/dates';
import { describeGeneration, isGenerationActive, joinDetails } from '../libs/generation';

/** A generation in a list. Other props go to `ListRow`. */
export function GenerationRow({ generation, ...rowProps }) {
  const { t } = useTranslation();
  const { createdAt, schemes, status, thumbnailKey } = generation;
  const { title, details } = describeGeneration(generation);

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(details[0], formatDay(createdAt))}
      leading={
        schemes ? (
          <PaletteThumbnail schemes={schemes} />
        ) : (
          <Thumbnail image={{ mediaKey: thumbnailKey }} recyclingKey={thumbnailKey} />
        )
      }
      badge={
        status !== 'succeeded' && (
          <Badge
            label={t(`generation.status.${status}`)}
            tone={isGenerationActive(generation) ? 'neutral' : 'warning'}
          />
        )
      }
      {...rowProps}
    />
  );
}
