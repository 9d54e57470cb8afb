import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from './useDebouncedValue';
import { formatDirection } from '../libs/style';
import { interpretDirection } from '../network/recommendations';

/**
 * What the server understands of a direction in the user's own words, or null for a preset or no
 * direction. While the user types, `data` describes an earlier text and `isCurrent` is false.
 */
export function useInterpretation(direction) {
  const text = direction.choice === 'custom' ? formatDirection(direction) : null;
  const debouncedText = useDebouncedValue(text);
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['interpretations', debouncedText],
    queryFn: () => interpretDirection(debouncedText),
    enabled: debouncedText !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true }
  });

  if (text === null) return null;
  const isCurrent = data !== undefined && !isPlaceholderData && text === debouncedText;
  return { data, isCurrent, isError, refetch };
}
