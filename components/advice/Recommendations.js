import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecommendedFabric } from './RecommendedFabric';
import { useFabricSelection } from '../../hooks/useFabricSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecommendation, useRecommendationRequest } from '../../hooks/useRecommendation';
import { describeSource } from '../../libs/advice';
import { formatTime } from '../../libs/dates';
import { getErrorMessage } from '../../libs/errors';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { FooterHint } from '../FooterHint';
import { ListRowSkeletons } from '../ListRow';
import { Notice } from '../Notice';
import { DraftDirection } from '../project/DraftDirection';
import { Section } from '../Section';

function RequestButton({ label, variant, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <Button
        variant={variant}
        icon="star"
        label={label}
        isDisabled={!isOnline}
        onPress={onPress}
      />
      {!isOnline && <FooterHint message={t('recommendation.offline')} />}
    </>
  );
}

function RequestError({ error }) {
  const { t } = useTranslation();

  if (error.code !== 'recommendation_limit_reached') {
    return <Notice tone="error" message={getErrorMessage(error)} />;
  }
  return (
    <Notice
      tone="warning"
      title={t('recommendation.limitTitle')}
      message={t('recommendation.limit', { time: formatTime(error.retryAt) })}
    />
  );
}

function FabricList({ items, onShowDetails }) {
  const { t } = useTranslation();
  const { getPosition, toggleFabric } = useFabricSelection();

  if (items.length === 0) return <Notice tone="warning" message={t('interpretation.tooNarrow')} />;
  return (
    <Card>
      {items.map(({ fabric, reason }) => (
        <RecommendedFabric
          key={fabric.id}
          fabric={fabric}
          reason={reason}
          isSelected={getPosition(fabric) > 0}
          onToggle={toggleFabric}
          onShowDetails={onShowDetails}
        />
      ))}
    </Card>
  );
}

/** "Recommend for me", and then the fabrics that it pins above the catalog. */
export function Recommendations({ isHidden, onShowDetails }) {
  const { t } = useTranslation();
  const recommendation = useRecommendation();
  const { mutate: request, isPending, error } = useRecommendationRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function requestFromSheet() {
    setIsSheetOpen(false);
    request();
  }

  if (isHidden) return null;
  if (isPending) {
    return (
      <Section title={t('recommendation.title')} caption={t('recommendation.loading')}>
        <ListRowSkeletons count={2} />
      </Section>
    );
  }
  if (!recommendation) {
    return (
      <>
        <RequestButton
          variant="secondary"
          label={t('recommendation.request')}
          onPress={() => request()}
        />
        {error && <RequestError error={error} />}
      </>
    );
  }

  return (
    <>
      <Section
        title={t('recommendation.title')}
        caption={describeSource(recommendation.direction)}
        action={{ label: t('recommendation.refine'), onPress: () => setIsSheetOpen(true) }}
      >
        {error && <RequestError error={error} />}
        <FabricList items={recommendation.fabrics} onShowDetails={onShowDetails} />
      </Section>
      <Section title={t('recommendation.catalog')} />
      {isSheetOpen && (
        <BottomSheet
          title={t('recommendation.refineTitle')}
          footer={<RequestButton label={t('recommendation.update')} onPress={requestFromSheet} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <DraftDirection noneDescription={t('advice.noDirection')} />
        </BottomSheet>
      )}
    </>
  );
}
