import { useTranslation } from 'react-i18next';

import { getGenerationPhoto } from '../../libs/generation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { RoomPhoto } from '../project/RoomPhoto';

/** Why a generation has no output, and the credits that were returned. */
export function GenerationFailure({ generation }) {
  const { t } = useTranslation();
  const { cost, error, status } = generation;

  return (
    <>
      <Card>
        <AppText variant="title" role="heading">
          {t(error === 'no_window' ? 'errors.no_window' : 'result.failed')}
        </AppText>
        <AppText color="textMuted">
          {t([`result.failureHints.${error}`, 'result.failureHints.generation_failed'])}
        </AppText>
        {status === 'refunded' && (
          <Notice tone="success" message={t('result.refunded', { count: cost })} />
        )}
      </Card>
      <RoomPhoto photo={getGenerationPhoto(generation)} />
    </>
  );
}
